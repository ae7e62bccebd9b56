export const timesheets = {};
