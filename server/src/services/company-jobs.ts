import type { Company } from '@shiftlark/domain/schemas/company';
import type { Context } from '../core/context';
import { selectAllCompanies, selectCompany } from '../db/queries/companies';
import { enqueueJobs } from '../db/queries/job-queue';

export async function listAllCompanies(context: Context): Promise<Company[]> {
  return selectAllCompanies(context.db);
}

export async function getCompany(context: Context, companyId: string): Promise<Company> {
  return selectCompany(context.db, companyId);
}

/** One job for each company, so that one company's failure or size delays no other. */
export async function enqueueCompanyJobs(context: Context, jobName: string): Promise<void> {
  const companies = await listAllCompanies(context);
  const jobs = companies.map(({ id }) => ({ payload: { companyId: id }, key: `${jobName}:${id}` }));
  await enqueueJobs(context.db, jobName, jobs);
}
