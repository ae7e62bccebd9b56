export const people = {
  errors: {},
  terms: {},
};
