export const records = {
  errors: {
    percent_not_integer: 'Enter a whole number, such as 50.',
    record_already_saved:
      'An earlier version of this was already saved. Open it from the list to change it.',
  },
  terms: {
    expiryStatuses: {
      valid: 'Valid',
      expiring: 'Expiring',
      expired: 'Expired',
    },
    allocationStatuses: {
      current: 'Current',
      upcoming: 'Upcoming',
      ended: 'Ended',
    },
    overallocationWarning: 'Projects add up to {{percent}}% on {{date}}.',
  },
};
