import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { MAX_IMPORT_REPORT_ITEMS } from '@shiftlark/domain/imports/limits';
import { planOrganizationChange } from '@shiftlark/domain/organization/plan';
import type { Organization, OrganizationChange } from '@shiftlark/domain/organization/types';
import type { PeopleImportQuery, PeopleImportReport } from '@shiftlark/domain/schemas/imports';
import type { Actor, Context } from '../../core/context';
import { publishToMember } from '../../core/events';
import { selectOrganization } from '../../db/queries/organization';
import { applyOrganizationChange } from '../organization/apply-change';
import { runWithCompanyLock } from '../organization/company-lock';
import { resolveManagers } from './managers';
import { buildOrganizationChange } from './organization-change';
import { describePeopleChanges, listPlanErrors } from './people-changes';
import { readPeopleRows } from './people-rows';
import { assertCanSave, buildReport } from './report';
import { readImportTable, type ImportRequest, type ImportTable } from './table';

/** Yields between its synchronous steps, each of which visits every member. */
async function planPeopleImport(
  organization: Organization,
  table: ImportTable,
  request: ImportRequest<PeopleImportQuery>,
): Promise<{ report: PeopleImportReport; change: OrganizationChange }> {
  const {
    people,
    errors: rowErrors,
    repeatedCount,
  } = await readPeopleRows(table.records, organization.members);
  const managers = await resolveManagers(people, organization.members, request);
  const change = await buildOrganizationChange(organization, people, managers.managerIdByPersonId);
  await setImmediate();
  const plan = planOrganizationChange(organization, change);
  await setImmediate();

  const errors = [...rowErrors, ...managers.errors, ...listPlanErrors(plan, people)];
  const { changes, counts } = describePeopleChanges(organization, plan, people, errors);
  const findings = {
    counts: { ...counts, repeated: repeatedCount },
    errors,
    questions: managers.questions,
  };
  const newTeamNames = (change.newTeams ?? []).map(({ name }) => name);
  return {
    report: {
      ...buildReport(table, findings, request.language),
      changes,
      newTeamCount: newTeamNames.length,
      newTeamNames: newTeamNames.slice(0, MAX_IMPORT_REPORT_ITEMS),
    },
    change,
  };
}

export async function previewPeopleImport(
  context: Context,
  actor: Actor,
  request: ImportRequest<PeopleImportQuery>,
): Promise<PeopleImportReport> {
  const table = await readImportTable('people', request);
  const organization = await selectOrganization(context.db, actor.company.id);
  return (await planPeopleImport(organization, table, request)).report;
}

/** Saves every person of the file, or none. New people are invited. */
export async function importPeople(
  context: Context,
  actor: Actor,
  request: ImportRequest<PeopleImportQuery>,
): Promise<PeopleImportReport> {
  publishToMember(context, actor.member.id, 'importStage', 'reading');
  const table = await readImportTable('people', request);
  publishToMember(context, actor.member.id, 'importStage', 'checking');
  const unlockedOrganization = await selectOrganization(context.db, actor.company.id);
  const preview = await planPeopleImport(unlockedOrganization, table, request);
  assertCanSave(preview.report);
  if (preview.report.changes.length === 0) return preview.report;

  publishToMember(context, actor.member.id, 'importStage', 'saving');
  return runWithCompanyLock(context, actor.company.id, async (context) => {
    const organization = await selectOrganization(context.db, actor.company.id);
    const { report, change } = isDeepStrictEqual(organization, unlockedOrganization)
      ? preview
      : await planPeopleImport(organization, table, request);
    assertCanSave(report);
    await applyOrganizationChange(context, actor, change, request.language);
    return report;
  });
}
