import { randomUUID } from 'node:crypto';
import type { Language } from '@shiftlark/domain/enums';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import type { NewTeam, Team, TeamChange } from '@shiftlark/domain/schemas/teams';
import type { Actor, Context } from '../core/context';
import { createNotFoundError } from '../core/errors';
import { findTeam, selectTeamPage } from '../db/queries/teams';
import { applyOrganizationChange } from './organization/apply-change';
import { runWithCompanyLock } from './organization/company-lock';

export async function listTeams(
  context: Context,
  actor: Actor,
  query: PageQuery,
): Promise<Page<Team>> {
  return selectTeamPage(context.db, actor.member, query);
}

export async function getTeam(context: Context, actor: Actor, teamId: string): Promise<Team> {
  const team = await findTeam(context.db, actor.member, teamId);
  if (!team) throw createNotFoundError();
  return team;
}

export async function createTeam(
  context: Context,
  actor: Actor,
  input: NewTeam,
  language: Language,
): Promise<Team> {
  const id = randomUUID();
  await applyOrganizationChange(context, actor, { newTeams: [{ ...input, id }] }, language);
  return getTeam(context, actor, id);
}

export async function changeTeam(
  context: Context,
  actor: Actor,
  update: TeamChange & { id: string },
  language: Language,
): Promise<Team> {
  return runWithCompanyLock(context, actor.company.id, async (context) => {
    const { id } = await getTeam(context, actor, update.id);
    await applyOrganizationChange(context, actor, { teamUpdates: [update] }, language);
    return getTeam(context, actor, id);
  });
}

/** The members stay, without a team. Those who followed its manager then report to the admins. */
export async function deleteTeam(
  context: Context,
  actor: Actor,
  teamId: string,
  language: Language,
): Promise<void> {
  await runWithCompanyLock(context, actor.company.id, async (context) => {
    const { id } = await getTeam(context, actor, teamId);
    await applyOrganizationChange(context, actor, { deletedTeamIds: [id] }, language);
  });
}
