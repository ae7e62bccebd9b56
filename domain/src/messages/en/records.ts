export const records = {
  errors: {},
  terms: {},
};
