import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../connection';
import { createArrayPlaceholder } from '../sql';
import { companies } from '../tables/companies';
import { members } from '../tables/members';

// Locks last until the transaction ends. Take them before reading what they protect, in a
// statement of their own, and take the company's before any member's.

const prepareMemberLock = definePreparedQuery((db) =>
  db
    .select({ id: members.id })
    .from(members)
    .where(sql`${members.id} = any(${createArrayPlaceholder('memberIds', 'uuid')})`)
    // A consistent order prevents deadlocks between bulk writers.
    .orderBy(members.id)
    .for('no key update')
    .prepare('lock_members'),
);

/** Serializes writes to the clocks, leave and inconsistencies of `memberIds`. */
export async function lockMembers(db: Database, memberIds: readonly string[]): Promise<void> {
  await prepareMemberLock(db).execute({ memberIds });
}

/** Serializes writes to a company's settings, roles, teams, reporting lines and shifts. */
export async function lockCompany(db: Database, companyId: string): Promise<void> {
  await db
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.id, companyId))
    .for('no key update');
}

/** Serializes the runs of one job for one company, and blocks nothing else. */
export async function lockCompanyJob(
  db: Database,
  jobName: string,
  companyId: string,
): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${jobName}), hashtext(${companyId}))`);
}
