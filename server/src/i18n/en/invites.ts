export const invites = {
  subject: 'Join {{companyName}} on Shiftlark',
  body: 'Hello {{displayName}},\n\n{{inviterName}} invited you to join {{companyName}} on Shiftlark, the app for clocking, requests and schedules.\n\nOpen the app, or go to {{appUrl}}, and sign in as {{email}}. Then enter this invite code:\n\n{{code}}\n\nIt works once, until {{expiry}}. If you did not expect it, ignore this e-mail.',
};
