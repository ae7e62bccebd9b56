export const auth = {
  codeSubject: '{{code}} is your Shiftlark code',
  codeBody:
    'Enter this code in Shiftlark to sign in:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, ignore this e-mail.',
};
