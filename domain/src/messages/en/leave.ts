export const leave = {
  errors: {
    vacation_adjustment_zero: 'Enter the days to add or deduct.',
    too_many_vacation_adjustments: 'A person can have at most {{maximum}} adjustments in a year.',
  },
  terms: {},
};
