import type { AlertQuery, AlertRecord } from '@shiftlark/domain/schemas/alerts';
import { instantInputSchema, type Page } from '@shiftlark/domain/schemas/common';
import { and, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { equalsAny, insertInBulk } from '../sql';
import { alerts, type NewAlertRow } from '../tables/alerts';
import { members, type MemberRow } from '../tables/members';
import { buildScopeCondition } from './scope';

const { idempotencyKey, mailQueuedAt, ...recordColumns } = getTableColumns(alerts);

const loadPageByTime = definePagination<AlertRecord>({
  columns: [alerts.at, alerts.id],
  direction: 'desc',
  sortValueSchema: instantInputSchema,
  getSortValue: (alert) => alert.at,
});

/** Matches the viewer's alerts whose subject, joined as `members`, is still in their scope. */
export function buildVisibleAlertCondition(viewer: MemberRow): SQL | undefined {
  return and(eq(alerts.memberId, viewer.id), buildScopeCondition(viewer));
}

/** Skips a row whose recipient already has its `idempotencyKey`. Returns the ids of the rest. */
export async function insertAlerts(
  db: Database,
  rows: (NewAlertRow & { id: string })[],
): Promise<Set<string>> {
  await insertInBulk(db, alerts, rows, sql`on conflict do nothing`);
  const ids = rows.map((row) => row.id);
  if (rows.every((row) => !row.idempotencyKey)) return new Set(ids);
  const insertedRows = await db
    .select({ id: alerts.id })
    .from(alerts)
    .where(equalsAny(alerts.id, ids));
  return new Set(insertedRows.map((row) => row.id));
}

export async function selectVisibleAlerts(
  db: Database,
  viewer: MemberRow,
  clauses: { condition: SQL | undefined; orderBy: SQL[]; limit: number },
): Promise<AlertRecord[]> {
  const rows = await db
    .select(recordColumns)
    .from(alerts)
    .innerJoin(members, eq(members.id, alerts.subjectMemberId))
    .where(and(buildVisibleAlertCondition(viewer), clauses.condition))
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
  // The table's type cannot express that `kind` determines `params`; `createAlerts` enforces it.
  return rows as AlertRecord[];
}

export async function selectAlertPage(
  db: Database,
  viewer: MemberRow,
  query: AlertQuery,
): Promise<Page<AlertRecord>> {
  const filter = query.unread ? not(alerts.read) : undefined;
  return loadPageByTime(query, ({ cursorCondition, ...clauses }) =>
    selectVisibleAlerts(db, viewer, { ...clauses, condition: and(filter, cursorCondition) }),
  );
}

export async function findAlert(
  db: Database,
  viewer: MemberRow,
  alertId: string,
): Promise<AlertRecord | undefined> {
  const condition = eq(alerts.id, alertId);
  const [alert] = await selectVisibleAlerts(db, viewer, { condition, orderBy: [], limit: 1 });
  return alert;
}

/** Marks one of the recipient's alerts as read or, without `alertId`, all of them. */
export async function updateAlertsAsRead(
  db: Database,
  recipientId: string,
  alertId?: string,
): Promise<void> {
  const filter = alertId ? eq(alerts.id, alertId) : undefined;
  await db
    .update(alerts)
    .set({ read: true })
    .where(and(eq(alerts.memberId, recipientId), not(alerts.read), filter));
}
