import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LANGUAGES, ROLES } from '../src/enums';
import { formatDate } from '../src/format';
import { inferDateOrder, isAmbiguousDate, parseDateCandidates } from '../src/imports/dates';
import { FIELDS_BY_IMPORT_KIND, IMPORT_KINDS } from '../src/imports/fields';
import { createPeopleFinder, joinName } from '../src/imports/people';
import { parseBreakMinutes, parseTime } from '../src/imports/times';
import { matchHeading, parseRole } from '../src/imports/vocabulary';
import { SHARED_CATALOGS } from '../src/messages/catalog';
import { addDays } from '../src/time/dates';

const parseCandidates = (text) => parseDateCandidates(text, 2026);

describe('headings and roles', () => {
  describe.each(LANGUAGES)('in %s', (language) => {
    const { importFields, roles } = SHARED_CATALOGS[language].terms;

    test.each(IMPORT_KINDS)("each %s field's label matches that field", (kind) => {
      const fields = FIELDS_BY_IMPORT_KIND[kind];
      expect(fields.map((field) => matchHeading(importFields[field], kind))).toEqual(fields);
    });

    test("each role's label is that role", () => {
      expect(ROLES.map((role) => parseRole(roles[role]))).toEqual(ROLES);
    });
  });

  test.each([
    ['Correo electrónico', 'email'],
    ['E-mail address *', 'email'],
    ["Manager's e-mail", 'manager'],
    ['E-mail (manager)', 'manager'],
    ['Employee #', 'employeeNumber'],
    ['employee_number', 'employeeNumber'],
    ['Nome completo', 'displayName'],
    ['Personal e-mail', undefined],
    ['Phone number', undefined],
  ])('the heading %s matches %s', (heading, expected) => {
    expect(matchHeading(heading, 'people')).toBe(expected);
  });

  test.each(['Administrativo', 'Admin assistant', 'Admin (payroll)'])(
    'the job title %s is no role',
    (text) => {
      expect(parseRole(text)).toBeUndefined();
    },
  );
});

describe('dates', () => {
  test.each([
    '2027-04-03',
    '2027/4/3',
    '20270403',
    '03-Apr-27',
    'April 3rd, 2027',
    'mar, 3 abr 2027',
    '2027-04-03 09:00',
    '2027-04-03T00:00:00.000Z',
  ])('%s is 3 April in either order', (text) => {
    expect(parseCandidates(text)).toEqual({ day_first: '2027-04-03', month_first: '2027-04-03' });
  });

  test.each([
    '2027-02-29',
    '31/04/2027',
    '3/4',
    '46480',
    '27-04-03',
    '2027-04-02T23:00:00Z',
    'tomorrow',
  ])('%s is no date', (text) => {
    expect(parseCandidates(text)).toEqual({});
  });

  test('a date as the app shows it is read back', () => {
    fc.assert(
      fc.property(
        fc.nat(3650),
        fc.constantFrom(...LANGUAGES),
        fc.constantFrom('medium', 'full'),
        (dayCount, language, style) => {
          const date = addDays('2024-01-01', dayCount);
          expect(parseCandidates(formatDate(date, language, style)).month_first).toBe(date);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  test('a date whose day equals its month is not ambiguous', () => {
    expect(isAmbiguousDate(parseCandidates('04/04/2027'))).toBe(false);
  });

  test('dates that contradict each other settle no order', () => {
    expect(inferDateOrder(['25/04/2027', '04/26/2027'].map(parseCandidates))).toBeUndefined();
  });
});

test.each([
  ['12 AM', '00:00'],
  ['12:30 p. m.', '12:30'],
  ['0930', '09:30'],
  ['930', '09:30'],
  ['9.30', '09:30'],
  ['17:30 h', '17:30'],
  ['24:00', '00:00'],
  ['24:30', undefined],
  ['13 PM', undefined],
  ['9.5', undefined],
  ['9.50', undefined],
  ['0.375', undefined],
  ['09:60', undefined],
])('the time %s is %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each([
  ['45 min', 45],
  ['00:30:00', 30],
  ['1h15', 75],
  ['1 hora', 60],
  ['30.0', 30],
  ['-', 0],
  ['1', undefined],
  ['0,5', undefined],
  ['-30', undefined],
])('the break %s is %s minutes', (text, expected) => {
  expect(parseBreakMinutes(text)).toBe(expected);
});

test.each([
  [{ displayName: 'Ana', lastName: 'Ruiz Gil' }, 'Ana Ruiz Gil', true],
  [{ displayName: 'Ana Ruiz', lastName: 'Ruiz' }, 'Ana Ruiz', true],
  [{ displayName: '', firstName: 'Ana', lastName: 'Ruiz' }, 'Ana Ruiz', true],
  [{ firstName: 'Ana', lastName: '' }, 'Ana', false],
])('the cells %j give the name %s', (cells, name, isComplete) => {
  expect(joinName(cells)).toEqual({ name, isComplete });
});

describe('finding a person by name', () => {
  const person = { id: '1', displayName: "João D'Ávila", active: true };

  test('a typographic apostrophe matches a plain one', () => {
    expect(createPeopleFinder([person])('displayName', 'João D’Ávila')).toEqual([person]);
  });

  test('a leaver does not make the name ambiguous', () => {
    const leaver = { ...person, id: '2', active: false };
    expect(createPeopleFinder([person, leaver])('displayName', person.displayName)).toEqual([
      person,
    ]);
  });
});
