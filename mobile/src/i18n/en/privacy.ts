export const privacy = {
  collected: {
    title: 'What is collected',
    profileHint: 'Your name, e-mail address, role, team and employee number.',
    photoRequired: 'The time of each clock, with a selfie. No face recognition is used.',
    noPhoto: 'The time of each clock. Your company does not require a selfie.',
    location: 'Location',
    locationRequired: 'Required with each clock. It is read only then, never in the background.',
    locationOptional:
      'Read when you clock, if you allow it, and never in the background. A clock without it is flagged for review.',
    requestsHint: 'The dates, amounts, reasons, files and comments that you send.',
    employerRecords: 'Added by your employer',
  },
  viewers: {
    title: 'Who sees it',
    managerHint: 'Sees your records as your manager.',
    admins: 'Your company’s admins',
    adminsHint: 'See everyone’s records. Other colleagues see none of yours.',
  },
  retention: {
    title: 'How long it is kept',
    evidence: 'Selfies and locations',
    noLimit: 'Kept with their clocks. Your company has set no time limit.',
    erasedAfter_one: 'Erased {{count}} day after the clock. Its time stays.',
    erasedAfter_other: 'Erased {{count}} days after the clock. Its time stays.',
    records: 'Work records',
    recordsHint: '{{company}} keeps them, also after you leave or delete your account.',
  },
  account: 'Your account',
  download: {
    action: 'Get a copy of your data',
    hint: 'Your records in one JSON file',
  },
  signOut: {
    action: 'Sign out everywhere',
    hint: 'For a lost or shared device',
    title: 'Sign out everywhere?',
    message: 'Every phone and browser, including this one, will need a new code from your e-mail.',
  },
  deletion: {
    action: 'Delete account',
    hint: 'Your employer keeps its work records',
    title: 'Delete your account?',
    message:
      'Your sign-in is removed for good, and you will need a new invitation to return. {{company}} keeps its work records about you, such as clocks, requests and documents.',
    messageWithoutCompany:
      'Your sign-in is removed for good. Any former employer keeps its work records about you.',
    unsentClocks_one:
      '{{count}} clock has not been sent. If you delete your account now, your employer will not get it.',
    unsentClocks_other:
      '{{count}} clocks have not been sent. If you delete your account now, your employer will not get them.',
    done: 'Your account was deleted',
  },
};
