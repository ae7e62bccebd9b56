export const alerts = {
  errors: {},
  terms: {},
};
