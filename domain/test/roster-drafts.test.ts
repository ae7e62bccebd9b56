import { expect, test } from 'vitest';
import { validateInput } from '../src/schemas/issues';
import { patternDraftSchema, weekCopyDraftSchema } from '../src/schemas/roster-drafts';

const MORNING = { start: '08:00', end: '12:00', breakMinutes: 0 };
const NIGHT = { start: '22:00', end: '06:00', breakMinutes: 30 };
const DRAFT = {
  memberIds: ['7b0c1f0e-6a52-4a55-9d0b-2f4f6f1c9a10'],
  from: '2026-11-01',
  to: '2026-11-30',
  cycleStartDate: null,
  staggerDays: 0,
  skipHolidays: false,
};

const validatePattern = (kind, shifts) =>
  validateInput(patternDraftSchema, { ...DRAFT, kind, shifts });

test('weekly shifts that share a weekday make a split shift', () => {
  const { data } = validatePattern('weekly', [
    { ...MORNING, weekdays: [1, 2] },
    { ...NIGHT, weekdays: [2, 7] },
  ]);
  expect(data.days).toEqual([[MORNING], [MORNING, NIGHT], [], [], [], [], [NIGHT]]);
});

test("a weekly draft ignores a rotation's fields", () => {
  const shifts = [{ ...MORNING, weekdays: [1], daysOn: null }];
  expect(validatePattern('weekly', shifts).success).toBe(true);
});

test("a rotation runs each shift's days on and off in order", () => {
  const { data } = validatePattern('rotation', [
    { ...MORNING, daysOn: 2, daysOff: 0 },
    { ...NIGHT, daysOn: 1, daysOff: 2 },
  ]);
  expect(data.days).toEqual([[MORNING], [MORNING], [NIGHT], [], []]);
});

test('an oversized rotation is refused before its cycle is built', () => {
  const { fieldErrors } = validatePattern('rotation', [{ ...NIGHT, daysOn: 1e12, daysOff: 0 }]);
  expect(fieldErrors.days.code).toBe('rotation_too_long');
});

test("a break that fills its shift is reported on that shift's field", () => {
  const shifts = [{ ...MORNING, breakMinutes: 240, weekdays: [1] }];
  const { fieldErrors } = validatePattern('weekly', shifts);
  expect(fieldErrors['shifts.0.breakMinutes'].code).toBe('shift_break_too_long');
});

test('a copy targets consecutive weeks', () => {
  const draft = { ...DRAFT, sourceWeek: '2026-12-21', firstTargetWeek: '2026-12-28', weekCount: 2 };
  expect(weekCopyDraftSchema.parse(draft).targetWeeks).toEqual(['2026-12-28', '2027-01-04']);
});
