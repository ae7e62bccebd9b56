export const timesheets = {
  errors: {},
  terms: {},
};
