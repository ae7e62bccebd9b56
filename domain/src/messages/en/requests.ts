export const requests = {
  errors: {
    invalid_amount: 'Enter an amount such as 42.50, with no thousands separator.',
    amount_too_precise: 'Use at most two decimals, and no thousands separator.',
    amount_not_positive: 'Enter an amount greater than 0.',
    amount_too_large: 'The amount cannot be more than {{maximum}}.',
    vacation_overlap:
      'These dates overlap a vacation that is already approved. Choose other dates.',
    absence_not_justifiable: 'Choose one of your own absences that was not withdrawn.',
    leave_not_cancellable: 'Choose your own approved leave that is not cancelled yet.',
    cancellation_already_pending: 'You have already asked to cancel this leave.',
    clock_not_correctable: 'Choose one of your own clocks that was not voided.',
    correction_already_pending: 'You have already asked to correct this clock.',
    request_already_sent:
      'This request was already sent, without your latest changes. Withdraw it and send a new one.',
    request_already_approved: '{{name}} has already approved this request.',
    request_already_rejected: '{{name}} has already rejected this request.',
    request_already_withdrawn: '{{name}} has already withdrawn this request.',
    comment_already_sent: 'This comment was already sent, without your latest changes.',
  },
  terms: {},
};
