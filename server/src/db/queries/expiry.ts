import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { members, type MemberRow } from '../tables/members';
import { documents, policies } from '../tables/records';
import { requests } from '../tables/requests';
import { buildApprovedLeaveCondition } from './approved-leave';

const SOURCE_BY_TYPE = {
  document: { table: documents, name: documents.title },
  policy: { table: policies, name: policies.insurer },
};
export type ExpiringRecordType = keyof typeof SOURCE_BY_TYPE;

export interface DatedRecord {
  id: string;
  date: LocalDate;
  member: Pick<MemberRow, 'id' | 'companyId' | 'managerId' | 'displayName'>;
}

const memberColumns = {
  id: members.id,
  companyId: members.companyId,
  managerId: members.managerId,
  displayName: members.displayName,
};

function buildActiveMemberCondition(companyId: string): SQL | undefined {
  return and(eq(members.companyId, companyId), members.active);
}

/** The active members' records that expire up to `lastDate`, the expired ones included. */
export async function selectExpiringRecords(
  db: Database,
  companyId: string,
  type: ExpiringRecordType,
  lastDate: LocalDate,
): Promise<(DatedRecord & { name: string })[]> {
  const { name, table } = SOURCE_BY_TYPE[type];
  return db
    .select({ id: table.id, date: sql<LocalDate>`${table.expiresOn}`, member: memberColumns, name })
    .from(table)
    .innerJoin(members, eq(members.id, table.memberId))
    .where(and(buildActiveMemberCondition(companyId), lte(table.expiresOn, lastDate)));
}

/** The active members' approved vacations that start within `range`. */
export async function selectStartingVacations(
  db: Database,
  companyId: string,
  range: DateRange,
): Promise<DatedRecord[]> {
  return db
    .select({ id: requests.id, date: sql<LocalDate>`${requests.startDate}`, member: memberColumns })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .where(
      and(
        buildActiveMemberCondition(companyId),
        buildApprovedLeaveCondition(range),
        eq(requests.type, 'vacation'),
        gte(requests.startDate, range.from),
      ),
    );
}
