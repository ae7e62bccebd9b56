import type {
  CommentQuery,
  CommentRecord,
  CommentTarget,
} from '@shiftlark/domain/schemas/comments';
import { instantInputSchema, type Page } from '@shiftlark/domain/schemas/common';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { comments, type CommentRow } from '../tables/comments';
import { members } from '../tables/members';

const loadPageByTime = definePagination<CommentRow>({
  columns: [comments.at, comments.id],
  direction: 'asc',
  sortValueSchema: instantInputSchema,
  getSortValue: (row) => row.at,
});

function buildTargetCondition({ targetType, targetId }: CommentTarget): SQL | undefined {
  return and(eq(comments.targetType, targetType), eq(comments.targetId, targetId));
}

/** Returns false, and inserts nothing, if `row.id` is taken. */
export async function insertComment(db: Database, row: CommentRow): Promise<boolean> {
  const { rowCount } = await db.insert(comments).values(row).onConflictDoNothing();
  return rowCount === 1;
}

export async function findComment(
  db: Database,
  target: CommentTarget,
  commentId: string,
): Promise<CommentRow | undefined> {
  const [row] = await db
    .select()
    .from(comments)
    .where(and(eq(comments.id, commentId), buildTargetCondition(target)));
  return row;
}

export async function selectCommentAuthorIds(
  db: Database,
  target: CommentTarget,
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ authorId: comments.authorId })
    .from(comments)
    .where(buildTargetCondition(target));
  return rows.map((row) => row.authorId);
}

export async function selectCommentPage(
  db: Database,
  query: CommentQuery,
): Promise<Page<CommentRecord>> {
  return loadPageByTime(query, ({ cursorCondition, orderBy, limit }) =>
    db
      .select({ ...getTableColumns(comments), authorName: members.displayName })
      .from(comments)
      .innerJoin(members, eq(members.id, comments.authorId))
      .where(and(buildTargetCondition(query), cursorCondition))
      .orderBy(...orderBy)
      .limit(limit),
  );
}
