export const schedule = {
  errors: {},
  terms: {},
};
