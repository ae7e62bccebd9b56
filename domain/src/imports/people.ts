import { groupBy } from '../collections';
import type { Member } from '../schemas/members';
import { normalizeSearchText } from '../search';

export type Person = Pick<Member, 'id' | 'email' | 'displayName' | 'employeeNumber' | 'active'>;
export type PersonKey = 'email' | 'employeeNumber' | 'displayName';
/** Everyone whose `key` matches `text`. Leavers are listed only if no active person matches. */
export type FindPeople = (key: PersonKey, text: string) => Person[];

type NameCells = Partial<Record<'displayName' | 'firstName' | 'lastName', string>>;

/** The address in "Ana <ana@example.com>" or "mailto:ana@example.com", in lower case. */
export function extractEmail(text: string): string {
  return (/<([^<>]+)>$/.exec(text)?.[1] ?? text).toLowerCase().replace(/^mailto:/, '');
}

/** Removes what protects leading zeros in a spreadsheet: the wrapper of `="007"` or `'007`. */
export function extractEmployeeNumber(text: string): string {
  return text.replace(/^="(.*)"$/, '$1').replace(/^'/, '');
}

/** What a spreadsheet leaves of `employeeNumber` after treating it as a number. */
export function removeLeadingZeros(employeeNumber: string): string {
  return employeeNumber.replace(/^0+(?=\d+$)/, '');
}

/** `isComplete` is false when the name is split over columns and a part of it is missing. */
export function joinName({ displayName, firstName, lastName }: NameCells): {
  name: string;
  isComplete: boolean;
} {
  // Beside "Apellidos", the heading "Nombre" means the first name and not the full name.
  if (
    displayName &&
    (firstName !== undefined ||
      lastName === undefined ||
      (lastName && ` ${displayName} `.includes(` ${lastName} `)))
  ) {
    return { name: displayName, isComplete: true };
  }
  const parts = [firstName ?? displayName, lastName].filter(Boolean);
  return { name: parts.join(' '), isComplete: parts.length === 2 };
}

function normalizeName(name: string): string {
  return normalizeSearchText(name)
    .replace(/[‘’´`]/g, "'")
    .replace(/[‐‑–]/g, '-');
}

/** Builds its index on the first call, because most files refer to people in only one way. */
function createLookup(
  people: readonly Person[],
  getKey: (person: Person) => string | undefined,
): (key: string) => Person[] | undefined {
  let peopleByKey: Map<string | undefined, Person[]> | undefined;
  return (key) => {
    // Active people come last, so that they replace the leavers who have the same key.
    peopleByKey ??= new Map([
      ...groupBy(
        people.filter(({ active }) => !active),
        getKey,
      ),
      ...groupBy(
        people.filter(({ active }) => active),
        getKey,
      ),
    ]);
    return peopleByKey.get(key);
  };
}

export function createPeopleFinder(people: readonly Person[]): FindPeople {
  const findByEmail = createLookup(people, ({ email }) => email);
  const findByName = createLookup(people, ({ displayName }) => normalizeName(displayName));
  const findByNumber = createLookup(people, ({ employeeNumber }) => employeeNumber?.toLowerCase());
  const findByNumericValue = createLookup(people, ({ employeeNumber }) =>
    employeeNumber ? removeLeadingZeros(employeeNumber) : undefined,
  );

  return (key, text) => {
    if (key === 'email') return findByEmail(extractEmail(text)) ?? [];
    if (key === 'displayName') return findByName(normalizeName(text)) ?? [];
    const employeeNumber = extractEmployeeNumber(text).toLowerCase();
    return findByNumber(employeeNumber) ?? findByNumericValue(employeeNumber) ?? [];
  };
}
