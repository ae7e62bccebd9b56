import { HOUR_MS } from '@shiftlark/domain/time/units';
import { getCurrentInstant, type Context } from '../../core/context';
import type { Session } from '../../core/sessions';
import { selectPersonalData } from '../../db/queries/personal-data';
import type { RateLimit } from '../../gateways/rate-limiter';
import type { Download } from '../../http/route';

const EXPORTS_PER_ACCOUNT: RateLimit = { name: 'data_exports', maxCount: 20, windowMs: HOUR_MS };

/** Covers former memberships too. Files are listed by name and path, without their content. */
export async function exportPersonalData(
  context: Context,
  { account }: Session,
): Promise<Download> {
  await context.rateLimiter.consumeQuota(EXPORTS_PER_ACCOUNT, account.id);
  const sections = await selectPersonalData(context.db, account.id);
  return {
    fileName: 'shiftlark-data.json',
    mime: 'application/json',
    content: Buffer.from(
      JSON.stringify({ exportedAt: getCurrentInstant(context), ...sections }, null, 2),
    ),
  };
}
