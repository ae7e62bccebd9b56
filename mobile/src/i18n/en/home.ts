export const home = {
  greeting: 'Hello, {{name}}',
  clockButton: {
    in: 'Clock In',
    out: 'Clock Out',
  },
  clocked: {
    in: 'Clocked in at {{time}}',
    out: 'Clocked out at {{time}}',
  },
  since: {
    in: 'In since {{time}}',
    out: 'Out since {{time}}',
  },
  notClockedIn: 'Not clocked in',
  notLoaded: 'Your clocks are not loaded yet',
  justStarted: 'Just started',
  noHours: 'No hours yet today',
  workedSoFar: '{{duration}} so far',
  noClockOut: 'No clock-out since {{time}}',
  correct: 'Correct it',
  noConnection: 'No connection to the server. You can still clock.',
  shift: {
    none: 'No shift coming up',
    now: 'Shift now, {{times}}',
    today: 'Shift today, {{times}}',
    tomorrow: 'Shift tomorrow, {{times}}',
    later: 'Next shift {{date}}, {{times}}',
  },
  location: {
    optional: 'Location is off. Your manager has to review each day that you clock without it.',
    required: 'Location is off, and your company requires it with each clock.',
    turnOn: 'Turn on',
    denied: 'Shiftlark is not allowed to use your location.',
  },
  counts: {
    pendingApprovals: 'To approve',
    pendingRequests: 'Pending requests',
    unreadAlerts: 'Unread alerts',
  },
};
