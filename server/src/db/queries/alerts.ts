import { sql } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny, insertInBulk } from '../sql';
import { alerts, type NewAlertRow } from '../tables/alerts';

/** Skips a row whose recipient already has its `idempotencyKey`. Returns the ids of the rest. */
export async function insertAlerts(
  db: Database,
  rows: (NewAlertRow & { id: string })[],
): Promise<Set<string>> {
  await insertInBulk(db, alerts, rows, sql`on conflict do nothing`);
  const insertedRows = await db
    .select({ id: alerts.id })
    .from(alerts)
    .where(
      equalsAny(
        alerts.id,
        rows.map((row) => row.id),
      ),
    );
  return new Set(insertedRows.map((row) => row.id));
}
