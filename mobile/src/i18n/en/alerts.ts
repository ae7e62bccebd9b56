export const alerts = {
  unreadCount_one: '{{count}} unread alert',
  unreadCount_other: '{{count}} unread alerts',
  newCount_one: '{{count}} new alert',
  newCount_other: '{{count}} new alerts',
  filters: {
    all: 'All',
    unread: 'Unread',
  },
  markRead: 'Mark as read: {{title}}',
  markAllRead: 'Mark all as read',
  todayAt: 'Today, {{time}}',
  yesterdayAt: 'Yesterday, {{time}}',
  moduleOff: 'Feature turned off',
  empty: {
    all: {
      title: 'No alerts yet',
      hint: 'Decisions, replies and key dates appear here.',
    },
    unread: {
      title: 'You are up to date',
      hint: 'Alerts that you have read are under All.',
    },
  },
  notification: 'Notification',
  dismiss: 'Dismiss',
  kinds: {
    request_new: 'Request to decide',
    request_decided: 'Request decided',
    reply: 'New comment',
    inconsistency: 'Attendance',
    doc_expiry: 'Expiry date',
    key_date: 'Upcoming vacation',
  },
  decision: {
    failedTitle: 'Check this request',
    reasonMissing: 'Type a reason to reject. The request is still pending.',
    unconfirmed: 'Your decision may not have been saved. Check your connection and try again.',
  },
  preferences: {
    open: 'Notification preferences',
    channels: {
      push: 'In the app',
      email: 'By e-mail',
    },
    bannerDescription:
      'A banner as soon as something happens, while Shiftlark is open. Nothing shows while it is closed.',
    pushDescription:
      'A notification as soon as something happens. While Shiftlark is closed, it may wait until you open it.',
    emailDescription:
      'Alerts still unread after {{minutes}} minutes go to {{email}} in one message, without reasons or amounts.',
    permissionMissing:
      'Notifications are off for Shiftlark on this phone, so you only get banners while it is open.',
    listNote: 'Whatever you choose, every alert is listed in Alerts.',
    kinds: {
      request_new: 'Requests to decide',
      request_decided: 'Decisions on your requests',
      reply: 'Replies and comments',
      inconsistency: 'Your team’s attendance',
      doc_expiry: 'Expiry dates',
      key_date: 'Upcoming vacations',
    },
    emptyTitle: 'Nothing to notify you of',
    emptyHint: 'Your company has turned off every module that sends alerts.',
  },
};
