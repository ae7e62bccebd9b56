import { runInTransaction } from '@shiftlark/server/core/transaction';
import { getOnlyRow } from '@shiftlark/server/db/sql';
import { teams, type TeamRow } from '@shiftlark/server/db/tables/members';
import type { RunningServer } from '@shiftlark/server/server';
import { eq } from 'drizzle-orm';
import { signInMember, type Organization, type SignedInMember } from '../factories';
import { scheduleClocks } from './clocks';
import { scheduleOrganization } from './organization';
import type { PersonKey } from './people';
import { scheduleRecords } from './records';
import { scheduleRequests } from './requests';
import { scheduleRoster } from './roster';
import { scheduleRoutines } from './routines';
import { Simulation } from './simulation';

async function getManagedTeam(simulation: Simulation, manager: PersonKey): Promise<TeamRow> {
  const isManaged = eq(teams.managerId, simulation.getMemberId(manager));
  return getOnlyRow(await simulation.context.db.select().from(teams).where(isManaged));
}

async function signInPersonas(simulation: Simulation, url: string): Promise<Organization> {
  const signInPerson = (person: PersonKey): Promise<SignedInMember> =>
    signInMember({ url, context: simulation.context }, simulation.getActor(person).member);
  return {
    company: simulation.getActor('admin').company,
    team: await getManagedTeam(simulation, 'manager'),
    otherTeam: await getManagedTeam(simulation, 'otherManager'),
    admin: await signInPerson('admin'),
    manager: await signInPerson('manager'),
    employee: await signInPerson('employee'),
    colleague: await signInPerson('colleague'),
    otherManager: await signInPerson('otherManager'),
    otherEmployee: await signInPerson('otherEmployee'),
  };
}

/**
 * Replays five weeks of a hotel's history, up to the server's current time, in one transaction.
 * A database can hold it once, because its e-mail addresses are fixed.
 */
export async function seedDemoCompany({
  url,
  context,
}: Pick<RunningServer, 'url' | 'context'>): Promise<Organization> {
  return runInTransaction(context, async (context) => {
    // Files are written last, because a rollback would not remove them.
    const pendingFiles = new Map<string, Buffer>();
    const writeFile = async (path: string, content: Buffer): Promise<void> => {
      pendingFiles.set(path, content);
    };
    const simulation = new Simulation({
      ...context,
      fileStore: { ...context.fileStore, writeFile },
    });

    scheduleOrganization(simulation);
    scheduleRoster(simulation);
    scheduleRecords(simulation);
    scheduleRequests(simulation);
    scheduleClocks(simulation);
    scheduleRoutines(simulation);
    await simulation.runSteps();

    for (const [path, content] of pendingFiles) await context.fileStore.writeFile(path, content);
    return signInPersonas(simulation, url);
  });
}
