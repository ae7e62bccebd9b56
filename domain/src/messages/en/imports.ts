export const imports = {
  errors: {},
  terms: {},
};
