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

function indexPeople(
  people: readonly Person[],
  getKey: (person: Person) => string | undefined,
): Map<string | undefined, Person[]> {
  const index = groupBy(
    people.filter(({ active }) => !active),
    getKey,
  );
  for (const [key, matches] of groupBy(
    people.filter(({ active }) => active),
    getKey,
  ))
    index.set(key, matches);
  return index;
}

export function createPeopleFinder(people: readonly Person[]): FindPeople {
  const byEmail = indexPeople(people, ({ email }) => email);
  const byName = indexPeople(people, ({ displayName }) => normalizeSearchText(displayName));
  const byNumber = indexPeople(people, ({ employeeNumber }) => employeeNumber?.toLowerCase());
  const byNumericValue = indexPeople(people, ({ employeeNumber }) =>
    employeeNumber ? removeLeadingZeros(employeeNumber) : undefined,
  );

  return (key, text) => {
    if (key === 'email') return byEmail.get(extractEmail(text)) ?? [];
    if (key === 'displayName') return byName.get(normalizeSearchText(text)) ?? [];
    const employeeNumber = extractEmployeeNumber(text).toLowerCase();
    return byNumber.get(employeeNumber) ?? byNumericValue.get(employeeNumber) ?? [];
  };
}
