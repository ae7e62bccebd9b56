import type { Context } from '../../core/context';
import { runInTransaction } from '../../core/transaction';
import { lockCompany } from '../../db/queries/locks';

/** The last transaction that is queued for each company in this process. It never rejects. */
const queueTailsByCompanyId = new Map<string, Promise<unknown>>();

/**
 * Runs `operation` in a transaction that holds the company's lock. Calls may be nested. A call
 * queues before it takes a connection, so that those waiting for an import cannot exhaust the pool.
 */
export async function runWithCompanyLock<Result>(
  context: Context,
  companyId: string,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  const runTransaction = (): Promise<Result> =>
    runInTransaction(context, async (context) => {
      await lockCompany(context.db, companyId);
      return operation(context);
    });
  if (context.isInTransaction) return runTransaction();

  const result = Promise.resolve(queueTailsByCompanyId.get(companyId)).then(runTransaction);
  const queueTail = result.catch(() => undefined);
  queueTailsByCompanyId.set(companyId, queueTail);
  await queueTail;
  if (queueTailsByCompanyId.get(companyId) === queueTail) queueTailsByCompanyId.delete(companyId);
  return result;
}
