import { randomUUID } from 'node:crypto';
import type { Role } from '@shiftlark/domain/enums';
import {
  extractEmail,
  extractEmployeeNumber,
  joinName,
  removeLeadingZeros,
  type Person,
} from '@shiftlark/domain/imports/people';
import { parseRole } from '@shiftlark/domain/imports/vocabulary';
import type { OrganizationMember } from '@shiftlark/domain/organization/types';
import { emailSchema, nameSchema } from '@shiftlark/domain/schemas/common';
import { memberInputSchema } from '@shiftlark/domain/schemas/members';
import { forEachWithYield } from '../../core/iteration';
import { CellReader } from './cell-reader';
import type { CellError } from './report';
import type { ImportRecord } from './table';

/** A spreadsheet has rounded a long number, as in "1.23E+15". */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

/** A person as they will be after the import. `role` and `teamName` are undefined if the row has none. */
export interface ImportedPerson extends Person {
  record: ImportRecord;
  existingMember?: OrganizationMember;
  role?: Role;
  teamName?: string;
}

function readName(reader: CellReader, existingMember?: OrganizationMember): string {
  const { name, isComplete } = joinName(reader.record.cells);
  if (existingMember && !isComplete) return existingMember.displayName;
  const field = reader.record.cells.firstName ? 'firstName' : 'displayName';
  return reader.validateValue(field, nameSchema, name) ?? '';
}

function readEmployeeNumber(
  reader: CellReader,
  existingMember?: OrganizationMember,
): string | null {
  const storedNumber = existingMember?.employeeNumber ?? null;
  const text = extractEmployeeNumber(reader.record.cells.employeeNumber ?? '');
  // A spreadsheet turns "007" into 7, which is not a change.
  if (!text || (storedNumber && removeLeadingZeros(storedNumber) === text)) return storedNumber;
  const employeeNumber = SCIENTIFIC_NOTATION_PATTERN.test(text)
    ? reader.addError('employeeNumber', 'import_number_rounded')
    : reader.validateValue('employeeNumber', memberInputSchema.shape.employeeNumber, text);
  return employeeNumber ?? storedNumber;
}

function readPerson(
  reader: CellReader,
  email: string,
  existingMember?: OrganizationMember,
): ImportedPerson {
  const { record } = reader;
  const { role, team } = record.cells;
  return {
    record,
    existingMember,
    id: existingMember?.id ?? randomUUID(),
    email,
    active: true,
    displayName: readName(reader, existingMember),
    role: role ? reader.parseCell('role', parseRole, 'import_role_unknown') : undefined,
    teamName: team ? reader.validateValue('team', nameSchema, team) : undefined,
    employeeNumber: readEmployeeNumber(reader, existingMember),
  };
}

function hasSameCells(first: ImportRecord, second: ImportRecord): boolean {
  return JSON.stringify(first.cells).toLowerCase() === JSON.stringify(second.cells).toLowerCase();
}

/**
 * Returns one person for each valid address of `records`. A person with an error in another cell
 * is included, so that the rows that name them as manager get no error of their own.
 */
export async function readPeopleRows(
  records: readonly ImportRecord[],
  members: readonly OrganizationMember[],
): Promise<{ people: ImportedPerson[]; errors: CellError[]; repeatedCount: number }> {
  const membersByEmail = new Map(members.map((member) => [member.email, member]));
  const peopleByEmail = new Map<string, ImportedPerson>();
  const errors: CellError[] = [];
  let repeatedCount = 0;

  await forEachWithYield(records, (record) => {
    const reader = new CellReader(record, errors);
    const email = reader.validateValue(
      'email',
      emailSchema,
      extractEmail(record.cells.email ?? ''),
    );
    if (!email) return;
    const existingMember = membersByEmail.get(email);
    const earlierRecord = peopleByEmail.get(email)?.record;

    if (existingMember?.active === false) reader.addError('email', 'import_person_left');
    else if (!earlierRecord) peopleByEmail.set(email, readPerson(reader, email, existingMember));
    else if (hasSameCells(earlierRecord, record)) repeatedCount++;
    else reader.addError('email', 'import_email_repeated', { line: earlierRecord.line });
  });
  return { people: [...peopleByEmail.values()], errors, repeatedCount };
}
