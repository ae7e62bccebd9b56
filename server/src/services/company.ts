import { toAuditSnapshot, type AuditSnapshot } from '@shiftlark/domain/audit';
import type { Company, CompanyChange, CompanyCounts } from '@shiftlark/domain/schemas/company';
import type { Actor, Context } from '../core/context';
import { publishCompanyChange } from '../core/events';
import { selectCompany, updateCompany } from '../db/queries/companies';
import { selectCompanyCounts } from '../db/queries/members';
import { recordAudit, type AuditedWrite } from './audit/record-audit';
import { runWithCompanyLock } from './organization/company-lock';

function toSnapshot({ id, createdAt, ...settings }: Company): AuditSnapshot {
  return toAuditSnapshot(settings);
}

export function buildCompanyAudit(before: Company | undefined, after: Company): AuditedWrite {
  return {
    entityType: 'company',
    entityId: after.id,
    entityLabel: after.name,
    before: before && toSnapshot(before),
    after: toSnapshot(after),
  };
}

export async function getCompanyCounts(context: Context, actor: Actor): Promise<CompanyCounts> {
  return selectCompanyCounts(context.db, actor.company.id);
}

export async function changeCompany(
  context: Context,
  actor: Actor,
  change: CompanyChange,
): Promise<Company> {
  if (Object.keys(change).length === 0) return actor.company;
  const companyId = actor.company.id;

  return runWithCompanyLock(context, companyId, async (context) => {
    const before = await selectCompany(context.db, companyId);
    const after = await updateCompany(context.db, companyId, change);
    await recordAudit(context, actor, [buildCompanyAudit(before, after)]);
    publishCompanyChange(context, companyId, 'company');
    if ('vacationAllowanceDays' in change || 'workingWeekdays' in change) {
      publishCompanyChange(context, companyId, 'vacationBalances');
    }
    return after;
  });
}
