export const attendance = {
  errors: {
    duplicate_clock: 'There is already a clock within a minute of this one.',
    clock_member_mismatch: 'This clock was made by another person. They must sign in to send it.',
    clock_id_taken: 'This clock could not be saved. Make it again.',
    clock_in_future: 'Choose a time that has already passed.',
    clock_time_skipped: 'This time does not exist on this date, because the clocks went forward.',
    clock_time_repeated:
      'This time happened twice, because the clocks went back. Choose which one you mean.',
    clock_unchanged: 'Change the type, date or time to what it should be.',
    clock_too_far_ahead: 'This clock is over a day ahead. Check the date and time on your phone.',
    clock_photo_required: 'Your company requires a photo with each clock.',
    clock_photo_not_image: 'The photo of a clock must be a JPEG or PNG picture.',
    clock_location_required: 'Your company requires your location with each clock.',
    clock_position_incomplete: 'A position needs both a latitude and a longitude.',
    clock_already_voided: 'This clock has already been voided.',
    inconsistency_already_archived: 'This inconsistency has already been archived.',
  },
  terms: {
    clockMarks: {
      synced_later: 'Synced later',
      clock_skew: 'Wrong phone time',
      future_dated: 'Time in the future',
      past_deadline: 'Very late clock-out',
    },
    memberStates: {
      in: 'In',
      out: 'Out',
      absent: 'Absent',
      not_yet_clocked: 'Not yet clocked',
    },
    archiveCauses: {
      synced_clock: 'resolved by synced clock',
      manual_clock: 'resolved by manual clock',
      void: 'resolved by voided clock',
      leave: 'resolved by approved leave',
      roster: 'resolved by schedule change',
    },
  },
};
