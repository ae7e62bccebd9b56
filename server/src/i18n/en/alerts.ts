export const alerts = {
  mailSubject_one: '{{count}} unread alert in Shiftlark',
  mailSubject_other: '{{count}} unread alerts in Shiftlark',
  mailIntroduction: 'New for you at {{companyName}}:',
  mailRemainder: 'and {{count}} more',
  mailFooter:
    'Open Shiftlark: {{url}}\n\nTo choose which alerts reach you by e-mail, go to Profile in the app.',
};
