export const requests = {
  errors: {},
  terms: {},
};
