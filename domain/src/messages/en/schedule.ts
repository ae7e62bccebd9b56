export const schedule = {
  errors: {
    shift_overlap: 'This overlaps the shift of {{date}}, {{start}}–{{end}}.',
    shift_break_too_long: 'The break must be shorter than the shift.',
    shift_in_skipped_hour: 'The clocks go forward that day, so this shift would have no duration.',
    shift_after_leaving: 'This person left the company before this shift. Choose an earlier date.',
    pattern_empty: 'Add at least one shift to the pattern.',
    pattern_not_a_week: 'A weekly pattern has seven days, from Monday to Sunday.',
    roster_too_large: 'That is more than {{maximum}} shifts. Choose fewer people or dates.',
    week_copied_to_itself: 'Choose weeks other than the one you are copying.',
    holiday_date_taken: 'This date is already a holiday: {{name}}.',
    holiday_country_unknown: 'Choose a country from the list.',
    holiday_region_unknown: 'Choose a region from the list.',
    own_shift_started:
      'Once your own shift’s start has passed, only your manager or another admin can add, change or remove it.',
    rotation_too_long: 'A rotation can last at most {{maximum}} days.',
  },
  terms: {},
};
