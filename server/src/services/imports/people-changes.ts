import type { ImportField } from '@shiftlark/domain/imports/fields';
import type {
  Organization,
  OrganizationIssue,
  OrganizationMember,
  OrganizationPlan,
  Revision,
} from '@shiftlark/domain/organization/types';
import type { PeopleImportReport } from '@shiftlark/domain/schemas/imports';
import type { ImportedPerson } from './people-rows';
import { takeReportedChanges, type CellError } from './report';
import type { ImportRecord } from './table';

type PersonChange = PeopleImportReport['changes'][number];

const REPORTED_FIELDS = ['displayName', 'role', 'team', 'manager', 'employeeNumber'] as const;

const FIELD_BY_ISSUE_FIELD: Partial<Record<OrganizationIssue['field'], ImportField>> = {
  role: 'role',
  teamId: 'team',
  managerId: 'manager',
  employeeNumber: 'employeeNumber',
};

function indexRecords(people: readonly ImportedPerson[]): Map<string, ImportRecord> {
  return new Map(people.map(({ id, record }) => [id, record]));
}

/** Reports each issue on its person's row. A loop also has issues for people who are not in the file. */
export function listPlanErrors(
  plan: OrganizationPlan,
  people: readonly ImportedPerson[],
): CellError[] {
  const recordsById = indexRecords(people);
  return plan.issues.flatMap(({ id, field, code }) => {
    const record = recordsById.get(id);
    return record ? { record, field: FIELD_BY_ISSUE_FIELD[field] ?? 'email', code } : [];
  });
}

function indexPlannedRecords<Entity extends { id: string }>(
  records: readonly Entity[],
  revisions: readonly Revision<Entity>[],
): Map<string | null, Entity> {
  return new Map(
    [...records, ...revisions.map(({ after }) => after)].map((record) => [record.id, record]),
  );
}

/** Counts and lists what `plan` does to people, in the file or not, leaving out the rows with errors. */
export function describePeopleChanges(
  organization: Organization,
  plan: OrganizationPlan,
  people: readonly ImportedPerson[],
  errors: readonly CellError[],
): { changes: PersonChange[]; counts: Record<'added' | 'changed' | 'unchanged', number> } {
  const recordsById = indexRecords(people);
  const membersById = indexPlannedRecords(organization.members, plan.members);
  const teamsById = indexPlannedRecords(organization.teams, plan.teams);
  const getLine = ({ after }: Revision<OrganizationMember>): number | null =>
    recordsById.get(after.id)?.line ?? null;

  function getValue(
    member: OrganizationMember | undefined,
    field: (typeof REPORTED_FIELDS)[number],
  ): string | null {
    if (!member) return null;
    if (field === 'team') return teamsById.get(member.teamId)?.name ?? null;
    if (field === 'manager') return membersById.get(member.managerId)?.displayName ?? null;
    return member[field];
  }

  function describeRevision(revision: Revision<OrganizationMember>): PersonChange {
    const { before, after } = revision;
    return {
      line: getLine(revision),
      action: before ? 'changed' : 'added',
      memberName: after.displayName,
      email: after.email,
      fields: REPORTED_FIELDS.map((field) => ({
        field,
        from: getValue(before, field),
        to: getValue(after, field),
      })).filter(({ from, to }) => from !== to),
    };
  }

  const errorLines = new Set<number | null>(errors.map(({ record }) => record.line));
  const revisions = plan.members.filter((revision) => !errorLines.has(getLine(revision)));
  const revisedIds = new Set(revisions.map(({ after }) => after.id));
  const changed = revisions.filter(({ before }) => before);
  const added = revisions.filter(({ before }) => !before);
  const unchanged = people.filter(
    ({ id, record }) => !revisedIds.has(id) && !errorLines.has(record.line),
  );
  return {
    changes: takeReportedChanges(changed, added, (revision) => getLine(revision) ?? 0).map(
      describeRevision,
    ),
    counts: { added: added.length, changed: changed.length, unchanged: unchanged.length },
  };
}
