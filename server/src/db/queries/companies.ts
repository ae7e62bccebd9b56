import type { Company, CompanyChange } from '@shiftlark/domain/schemas/company';
import { eq } from 'drizzle-orm';
import type { Database } from '../connection';
import { getOnlyRow } from '../sql';
import { companies, type NewCompanyRow } from '../tables/companies';

export async function insertCompany(db: Database, row: NewCompanyRow): Promise<Company> {
  return getOnlyRow(await db.insert(companies).values(row).returning());
}

export async function selectCompany(db: Database, companyId: string): Promise<Company> {
  return getOnlyRow(await db.select().from(companies).where(eq(companies.id, companyId)));
}

export async function selectAllCompanies(db: Database): Promise<Company[]> {
  return db.select().from(companies);
}

export async function updateCompany(
  db: Database,
  companyId: string,
  change: CompanyChange,
): Promise<Company> {
  return getOnlyRow(
    await db.update(companies).set(change).where(eq(companies.id, companyId)).returning(),
  );
}
