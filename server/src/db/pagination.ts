import { idSchema, type Page, type PageQuery } from '@shiftlark/domain/schemas/common';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { createFieldError } from '../core/errors';

const UUID_LENGTH = 36;

interface KeysetOptions<Row> {
  /** The sort column, which is never null, then the table's id as the tie-breaker. */
  columns: [PgColumn | SQL, PgColumn];
  direction: 'asc' | 'desc';
  /** Validates the sort value of a cursor, which is client input. */
  sortValueSchema: z.ZodType<string>;
  getSortValue: (row: Row) => string;
}

interface PageClauses {
  cursorCondition: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

type PageLoader<SortedRow> = <Row extends SortedRow>(
  query: PageQuery,
  selectRows: (clauses: PageClauses) => Promise<Row[]>,
) => Promise<Page<Row>>;

/** Defines keyset pagination, whose cost does not grow with the page's offset. */
export function definePagination<SortedRow extends { id: string }>({
  columns,
  direction,
  sortValueSchema,
  getSortValue,
}: KeysetOptions<SortedRow>): PageLoader<SortedRow> {
  const keySchema = z.object({ id: idSchema, sortValue: sortValueSchema });
  const comparison = sql.raw(direction === 'asc' ? '>' : '<');
  const orderBy = columns.map(direction === 'asc' ? asc : desc);

  function encodeCursor(row: SortedRow): string {
    return Buffer.from(row.id + getSortValue(row)).toString('base64url');
  }

  function buildCursorCondition(cursor: string): SQL {
    const text = Buffer.from(cursor, 'base64url').toString();
    const { data: key } = keySchema.safeParse({
      id: text.slice(0, UUID_LENGTH),
      sortValue: text.slice(UUID_LENGTH),
    });
    if (!key) throw createFieldError('cursor', 'invalid_value');
    return sql`(${columns[0]}, ${columns[1]}) ${comparison} (${key.sortValue}, ${key.id})`;
  }

  return async ({ cursor, limit }, selectRows) => {
    const cursorCondition = cursor ? buildCursorCondition(cursor) : undefined;
    // The extra row shows whether another page exists.
    const rows = await selectRows({ cursorCondition, orderBy, limit: limit + 1 });
    const items = rows.slice(0, limit);
    const lastItem = items.at(-1);
    return { items, nextCursor: lastItem && rows.length > limit ? encodeCursor(lastItem) : null };
  };
}
