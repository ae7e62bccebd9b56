export const timesheets = {
  errors: {
    export_empty: 'Nobody matches. Choose another period or team.',
    timesheet_too_large:
      'For a period this long, the limit is {{maximum}} people. Choose a shorter period or one team.',
  },
  terms: {},
};
