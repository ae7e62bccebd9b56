export const attendance = {
  errors: {},
  terms: {},
};
