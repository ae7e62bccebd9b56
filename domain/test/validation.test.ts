import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  dateSchema,
  emailSchema,
  instantInputSchema,
  limitDateRange,
  reasonSchema,
} from '../src/schemas/common';
import { validateInput } from '../src/schemas/issues';

const rangeSchema = z.object({ from: dateSchema, to: dateSchema }).superRefine(limitDateRange(7));

test.each([
  ['a missing reason', reasonSchema, undefined, 'required'],
  ['a reason of spaces', reasonSchema, '   ', 'required'],
  ['a numeric reason', reasonSchema, 7, 'invalid_value'],
  ['a reason of 1,001 characters', reasonSchema, 'x'.repeat(1001), 'text_too_long'],
  ['a NUL character', reasonSchema, 'a\0b', 'invalid_characters'],
  ['an unpaired surrogate', reasonSchema, 'a\ud800b', 'invalid_characters'],
  ['30 February', dateSchema, '2026-02-30', 'invalid_date'],
  ['the year 0', dateSchema, '0000-01-01', 'year_out_of_range'],
  ['an instant without an offset', instantInputSchema, '2026-10-06T09:00:00', 'invalid_time'],
  ['an address without a domain', emailSchema, 'ines@', 'invalid_email'],
])('%s is refused', (_, schema, input, expectedCode) => {
  expect(validateInput(schema, input).fieldErrors.root.code).toBe(expectedCode);
});

test('a reason may contain a surrogate pair', () => {
  expect(validateInput(reasonSchema, 'Flu \u{1F912}').success).toBe(true);
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' INES@Example.test ')).toBe('ines@example.test');
});

test('an instant with an offset is converted to UTC', () => {
  expect(instantInputSchema.parse('2026-10-06T09:00:00+01:00')).toBe('2026-10-06T08:00:00.000Z');
});

test('a range past its limit reports the limit on its end', () => {
  expect(validateInput(rangeSchema, { from: '2026-10-01', to: '2026-10-08' }).fieldErrors).toEqual({
    to: { code: 'range_too_long', params: { maximum: 7 } },
  });
});
