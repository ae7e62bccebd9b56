export const leave = {
  errors: {},
  terms: {},
};
