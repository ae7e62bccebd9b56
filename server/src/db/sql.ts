import { splitIntoChunks } from '@shiftlark/domain/collections';
import { addDays } from '@shiftlark/domain/time/dates';
import type { DateRange } from '@shiftlark/domain/time/units';
import { getDayStart } from '@shiftlark/domain/time/zones';
import { and, getTableColumns, gte, lt, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './connection';

/** Small enough that serializing one chunk does not delay other requests noticeably. */
const BULK_INSERT_CHUNK_SIZE = 2000;

/** `inArray` with one array parameter, so that `values` may be empty or of any length. */
export function equalsAny(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Matches an `instant` column whose date in `timezone` is in the range. A bound may be omitted. */
export function buildLocalDateCondition(
  column: PgColumn,
  { from, to }: Partial<DateRange>,
  timezone: string,
): SQL | undefined {
  return and(
    from ? gte(column, getDayStart(from, timezone)) : undefined,
    to ? lt(column, getDayStart(addDays(to, 1), timezone)) : undefined,
  );
}

/**
 * An array parameter of a prepared query. The subquery hides its length from the planner, which
 * would otherwise prefer a new plan for each execution to the stored one.
 */
export function createArrayPlaceholder(name: string, itemType: 'uuid' | 'date'): SQL {
  const arrayType = sql.raw(`${itemType}[]`);
  return sql`(select ${sql.placeholder(name)}::${arrayType})::${arrayType}`;
}

/** An `instant` column as text in the API's format, for rows that bypass the column's decoder. */
export function formatInstant(column: PgColumn): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The row of a statement that always returns exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, got ${rows.length}`);
  return row;
}

/**
 * Inserts any number of rows, sending each chunk as one JSON parameter: the query builder is slow
 * for large inserts and PostgreSQL allows only 65,535 parameters. A column that no row sets gets its
 * default; a column that only some rows set is null in the others.
 */
export async function insertInBulk<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  conflictClause: SQL = sql``,
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row) => key in row),
  );
  const targetNames = columns.map(([, column]) => sql.identifier(toSnakeCase(column.name)));
  const sourceFields = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );

  for (const chunk of splitIntoChunks(rows, BULK_INSERT_CHUNK_SIZE)) {
    await db.execute(sql`
      insert into ${table} (${sql.join(targetNames, sql`, `)})
      select * from json_to_recordset(${JSON.stringify(chunk)}) as source (${sql.join(sourceFields, sql`, `)})
      ${conflictClause}`);
  }
}
