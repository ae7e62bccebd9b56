import type { Context } from '../../core/context';
import { runInTransaction } from '../../core/transaction';
import { lockCompany } from '../../db/queries/locks';

/** Runs `operation` in a transaction that holds the company's lock. Calls may be nested. */
export async function runWithCompanyLock<Result>(
  context: Context,
  companyId: string,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (context) => {
    await lockCompany(context.db, companyId);
    return operation(context);
  });
}
