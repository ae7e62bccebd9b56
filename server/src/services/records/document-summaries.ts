import { groupBy } from '@shiftlark/domain/collections';
import { getExpiry } from '@shiftlark/domain/records/expiry';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { DocumentSummary } from '@shiftlark/domain/schemas/documents';
import type { MemberQuery } from '@shiftlark/domain/schemas/members';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { selectMemberDocuments } from '../../db/queries/documents';
import { selectMemberPage } from '../../db/queries/members';

/** Lists the active members unless `query.status` says otherwise. */
export async function listDocumentSummaries(
  context: Context,
  { company, member: viewer }: Actor,
  query: MemberQuery,
): Promise<Page<DocumentSummary>> {
  const page = await selectMemberPage(context.db, viewer, { status: 'active', ...query });
  const memberIds = page.items.map((member) => member.id);
  const allDocuments = await selectMemberDocuments(context.db, memberIds);
  const documentsByMemberId = groupBy(allDocuments, (document) => document.memberId);
  const today = getCurrentDate(context, company);

  const items = page.items.map((member) => {
    const documents = documentsByMemberId.get(member.id) ?? [];
    const expiryDates = documents.flatMap((document) => document.expiresOn ?? []);
    const expiries = expiryDates.map((date) => getExpiry(date, today, company.alertLeadDays));
    return {
      memberId: member.id,
      memberName: member.displayName,
      teamName: member.teamName,
      documentCount: documents.length,
      expiringCount: expiries.filter(({ status }) => status === 'expiring').length,
      expiredCount: expiries.filter(({ status }) => status === 'expired').length,
    };
  });
  return { ...page, items };
}
