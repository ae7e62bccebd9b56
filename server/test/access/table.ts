// Each `*.cases.ts` file exports `cases`. A case has:
//   route           the method and URL pattern
//   prepareRequest  optional; creates records that belong to `employee` and returns `{ url, body }`
//   expected        the status for each persona
// `owner` is `employee`, `outsider` is another company's admin, and `moduleOff` is the first
// persona with a 2xx status, calling after every module was turned off.

export const PERSONAS = [
  'owner',
  'colleague',
  'manager',
  'otherManager',
  'admin',
  'outsider',
  'signedOut',
  'moduleOff',
];

const caseFiles = import.meta.glob('./*.cases.ts', { eager: true, import: 'cases' });
export const cases = Object.values(caseFiles).flat();
