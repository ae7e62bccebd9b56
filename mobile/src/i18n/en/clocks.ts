export const clocks = {
  myTitle: 'My clocks',
  subtitle: 'Clocks and hours',
  worked: '{{duration}} worked',
  noClocks: 'No clocks',
  now: 'now',
  shift: 'Shift {{times}}',
  emptyTitle: 'No clocks this month',
  askCorrection: 'Ask for a correction',
  pendingSync: 'Pending sync',
  needsAttention: 'Needs attention',
  voided: 'Voided',
  manual: 'Manual',
  photo: 'Clock photo',
  addedBy: 'Added by {{name}}',
  voidedBy: 'Voided by {{name}}',
  clockAt: {
    in: 'In at {{time}}',
    out: 'Out at {{time}}',
  },
  failures: {
    location_denied:
      'You cannot clock yet: your company requires your location, and Shiftlark is not allowed to use it.',
    location_unavailable:
      'You cannot clock yet: your location was not found. Check that location is on, or move near a window.',
    not_stored: 'The clock could not be saved on this device. Free some space and try again.',
    camera_unavailable: 'The camera did not start. Close other apps that use it and try again.',
    camera_denied:
      'Your company requires a photo with each clock, and Shiftlark is not allowed to use the camera.',
  },
  queue: {
    duplicateDropped:
      'Your {{time}} clock was dropped: there is already one within a minute of it.',
    refused: 'Your {{time}} clock was not accepted.',
    pending_one: '{{count}} clock pending sync. It is safe on this device and keeps its time.',
    pending_other:
      '{{count}} clocks pending sync. They are safe on this device and keep their times.',
    syncNow: 'Sync now',
    unreadable:
      'A clock saved on this device cannot be read. Check your clocks, and ask for a correction if one is missing.',
    parked_one: '{{count}} clock needs attention',
    parked_other: '{{count}} clocks need attention',
    notCounted: 'This clock was not accepted, so it does not count.',
    discard: 'Discard',
    discardTitle: 'Discard this clock?',
    discardMessage:
      'It exists only on this device. If you worked this time, ask for a correction first.',
    signOutWarning_one:
      '{{count}} clock has not been sent. It stays on this device, and does not count until you sign in here again.',
    signOutWarning_other:
      '{{count}} clocks have not been sent. They stay on this device, and do not count until you sign in here again.',
  },
  capture: {
    faceHint: 'Keep your face inside the frame',
    shutter: 'Take photo',
    locating: 'Finding your location…',
    located: 'Location found',
    deniedTitle: 'Allow the camera to clock',
  },
  detail: {
    title: 'Clock',
    workDay: 'Counts for the work day',
    location: 'Location',
    locationErased: 'Erased after the retention period',
    source: 'Source',
    selfSource: 'Clocked in the app',
    received: 'Received',
    confirmedBy: 'Confirmed by {{name}}',
    markHints: {
      synced_later:
        'The phone sent it over 2 minutes after it was made, usually for lack of signal.',
      clock_skew: 'The phone’s time was wrong by more than 2 minutes.',
      future_dated: 'Its time was more than 2 minutes in the future when it arrived.',
      past_deadline: 'It was made long after the work day should have ended.',
    },
    needsConfirmation: 'A manager should confirm or void this clock before payroll.',
    confirm: 'Confirm',
    confirmed: 'Clock confirmed',
    void: 'Void',
    voidTitle: 'Void this clock?',
    voidMessage: 'It stops counting, and stays in the history with your name and reason.',
    voided: 'Clock voided',
  },
  emptyHint: 'Days with a clock appear here, with their hours.',
  addMissingDay: 'Add a missing day',
  todaySoFar: 'Today so far',
};
