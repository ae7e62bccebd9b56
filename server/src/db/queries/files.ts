import type { Instant } from '@shiftlark/domain/time/units';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../connection';
import { equalsAny } from '../sql';
import { files, type FileOwnerType, type FileRow } from '../tables/files';

export interface FileOwner {
  ownerType: FileOwnerType;
  ownerId: string;
  memberId: string;
}

const prepareFileInsert = definePreparedQuery((db) =>
  db
    .insert(files)
    .values({
      path: sql.placeholder('path'),
      name: sql.placeholder('name'),
      mime: sql.placeholder('mime'),
      sizeBytes: sql.placeholder('sizeBytes'),
      uploadedBy: sql.placeholder('uploadedBy'),
      uploadedAt: sql.placeholder('uploadedAt'),
    })
    .prepare('insert_file'),
);

export async function insertFile(db: Database, row: Omit<FileRow, keyof FileOwner>): Promise<void> {
  await prepareFileInsert(db).execute(row);
}

export async function findFile(db: Database, path: string): Promise<FileRow | undefined> {
  const [row] = await db.select().from(files).where(eq(files.path, path));
  return row;
}

/** Assigns `owner` to those of `paths` that `uploaderId` uploaded and that have no owner yet. */
export async function assignFileOwner(
  db: Database,
  paths: readonly string[],
  uploaderId: string,
  owner: FileOwner,
): Promise<FileRow[]> {
  return db
    .update(files)
    .set(owner)
    .where(
      and(equalsAny(files.path, paths), eq(files.uploadedBy, uploaderId), isNull(files.ownerType)),
    )
    .returning();
}

export async function selectOwnedFiles(
  db: Database,
  ownerType: FileOwnerType,
  ownerIds: readonly string[],
): Promise<FileRow[]> {
  return db
    .select()
    .from(files)
    .where(and(eq(files.ownerType, ownerType), equalsAny(files.ownerId, ownerIds)))
    .orderBy(files.uploadedAt, files.path);
}

export async function deleteFileRows(db: Database, paths: readonly string[]): Promise<void> {
  await db.delete(files).where(equalsAny(files.path, paths));
}

/** Returns the paths of the deleted rows. */
export async function deleteUnattachedFileRows(
  db: Database,
  uploadedBefore: Instant,
): Promise<string[]> {
  const rows = await db
    .delete(files)
    .where(and(isNull(files.ownerId), lt(files.uploadedAt, uploadedBefore)))
    .returning({ path: files.path });
  return rows.map((row) => row.path);
}
