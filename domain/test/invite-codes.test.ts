import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeInviteCode } from '../src/invite-codes';
import { inviteAcceptanceSchema } from '../src/schemas/invites';

const parseCode = (code) => inviteAcceptanceSchema.safeParse({ code }).data?.code;

test('every encoded code parses to itself', () => {
  const property = fc.property(fc.uint8Array({ minLength: 8 }), (bytes) => {
    const code = encodeInviteCode(bytes);
    expect(parseCode(code)).toBe(code);
  });
  fc.assert(property, { seed: 1 });
});

test.each(['7kq0m1xd', ' 7KQ0 – M1XD\n', '7K-Q0-M1-XD', '7KQO-MlXD'])('reads %j', (text) => {
  expect(parseCode(text)).toBe('7KQ0-M1XD');
});

test.each(['', '7KQ0', '7KQ0-M1XD7', '7KQ0-M1X\0'])('refuses %j', (text) => {
  expect(parseCode(text)).toBeUndefined();
});
