/** Crockford's base 32, which omits the letters that are mistaken for digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 4;
const GROUP_PATTERN = `[${ALPHABET}]{${GROUP_LENGTH}}`;

export const INVITE_CODE_PATTERN = new RegExp(`^${GROUP_PATTERN}-${GROUP_PATTERN}$`);

function insertSeparator(characters: string): string {
  return `${characters.slice(0, GROUP_LENGTH)}-${characters.slice(GROUP_LENGTH)}`;
}

/** Encodes the first eight of `bytes` as a code such as "7KQ2-M9XD". */
export function encodeInviteCode(bytes: Uint8Array): string {
  const characters = Array.from(bytes.subarray(0, 2 * GROUP_LENGTH), (byte) =>
    ALPHABET.charAt(byte % ALPHABET.length),
  );
  return insertSeparator(characters.join(''));
}

/** Ignores case, whitespace and dashes, and reads O as 0, and I and L as 1. */
export function normalizeInviteCode(text: string): string {
  const characters = text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return insertSeparator(characters);
}
