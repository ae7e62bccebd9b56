/** The keys of the English `Source`, with any text: a missing or extra key is a type error. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
