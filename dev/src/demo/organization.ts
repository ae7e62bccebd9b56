import { getYear } from '@shiftlark/domain/time/dates';
import { changeCompany } from '@shiftlark/server/services/company';
import { createHoliday, fillHolidays } from '@shiftlark/server/services/holidays/holidays';
import { createInvite } from '@shiftlark/server/services/invites/invites';
import {
  createVacationAdjustment,
  setMemberAllowance,
} from '@shiftlark/server/services/leave/vacation-allowances';
import { deactivateMember } from '@shiftlark/server/services/members';
import { acceptInvite, createCompany } from '@shiftlark/server/services/onboarding';
import { createTeam } from '@shiftlark/server/services/teams';
import { getDemoEmail, PEOPLE, PERSON_KEYS, type TeamName } from './people';
import { LEAVING_DAY, SETUP_DAY, TIMEZONE, type Simulation } from './simulation';

const FIRST_EMPLOYEE_NUMBER = 1040;
/** Recent, so that only a few days of clocks need a stored selfie. */
const PHOTO_REQUIREMENT_DAY = -4;

async function createStaffedTeam(simulation: Simulation, name: TeamName): Promise<void> {
  const { context } = simulation;
  const admin = simulation.getActor('admin');
  const team = await createTeam(context, admin, { name }, 'en');

  for (const [index, person] of PERSON_KEYS.entries()) {
    const { displayName, role, teamName } = PEOPLE[person];
    if (teamName !== name) continue;
    const employeeNumber = String(FIRST_EMPLOYEE_NUMBER + index);
    const invitee = {
      email: getDemoEmail(person),
      displayName,
      role,
      teamId: team.id,
      employeeNumber,
    };
    const { code } = await createInvite(context, admin, invitee, 'en');
    await simulation.registerActor(person, (session) => acceptInvite(context, session, code));
  }
}

async function configureLeave(simulation: Simulation): Promise<void> {
  const { context } = simulation;
  const admin = simulation.getActor('admin');
  const year = getYear(simulation.getDate(0));

  simulation.setCompany(await changeCompany(context, admin, { vacationAllowanceDays: 22 }));
  await setMemberAllowance(context, admin, simulation.getMemberId('manager'), { days: 25 });
  await createVacationAdjustment(context, admin, {
    memberId: simulation.getMemberId('employee'),
    year,
    days: 3,
    reason: `Carried over from ${year - 1}`,
  });

  await createHoliday(context, admin, { date: simulation.getDate(12), name: 'Hotel anniversary' });
  for (const holidayYear of new Set([getYear(simulation.getDate(SETUP_DAY)), year, year + 1])) {
    await fillHolidays(context, admin, { country: 'PT', year: holidayYear }, 'en');
  }
}

export function scheduleOrganization(simulation: Simulation): void {
  const { context } = simulation;

  simulation.scheduleStep(simulation.getTime(SETUP_DAY, '09:00'), async () => {
    const { displayName } = PEOPLE.admin;
    const company = { name: 'Hotel Aurora', timezone: TIMEZONE, currency: 'EUR', displayName };
    await simulation.registerActor('admin', (session) => createCompany(context, session, company));
  });
  simulation.scheduleStep(simulation.getTime(SETUP_DAY, '09:30'), () =>
    createStaffedTeam(simulation, 'Kitchen'),
  );
  simulation.scheduleStep(simulation.getTime(SETUP_DAY, '10:00'), () =>
    createStaffedTeam(simulation, 'Reception'),
  );
  simulation.scheduleStep(simulation.getTime(SETUP_DAY, '10:30'), () => configureLeave(simulation));

  simulation.scheduleStep(simulation.getTime(LEAVING_DAY, '19:10'), () =>
    deactivateMember(
      context,
      simulation.getActor('admin'),
      { id: simulation.getMemberId('leaver') },
      'en',
    ),
  );
  simulation.scheduleStep(simulation.getTime(PHOTO_REQUIREMENT_DAY, '11:20'), async () => {
    simulation.setCompany(
      await changeCompany(context, simulation.getActor('admin'), { photoRequired: true }),
    );
  });
  simulation.scheduleStep(simulation.getTime(-2, '15:40'), () => {
    const { teamId } = simulation.getActor('otherManager').member;
    const invitee = { email: 'invitee@example.test', displayName: 'Beatriz Leão', teamId };
    return createInvite(
      context,
      simulation.getActor('admin'),
      { ...invitee, role: 'employee' },
      'en',
    );
  });
}
