import type { InconsistencyKind } from '@shiftlark/domain/enums';
import {
  inconsistencyQuerySchema,
  type Inconsistency,
} from '@shiftlark/domain/schemas/inconsistencies';
import { toInstant } from '@shiftlark/domain/time/units';
import { claimAlertsForMail } from '@shiftlark/server/db/queries/alert-mail';
import { markAllAlertsRead } from '@shiftlark/server/services/alerts/read-alerts';
import { createComment } from '@shiftlark/server/services/comments';
import { archiveInconsistency } from '@shiftlark/server/services/inconsistencies/archiving';
import { judgeDueDays } from '@shiftlark/server/services/inconsistencies/judging';
import { listInconsistencies } from '@shiftlark/server/services/inconsistencies/records';
import { createDueAlerts } from '@shiftlark/server/services/records/expiry-alerts';
import { PERSON_KEYS, type PersonKey } from './people';
import { listHistoryDays, type DayOffset, type Simulation } from './simulation';

/** Managers archive an inconsistency this many days after its date, so newer ones stay open. */
const ARCHIVE_DELAY_DAYS = 5;

const ARCHIVE_NOTES: Record<InconsistencyKind, string> = {
  late_in: 'Called ahead about a transport delay.',
  early_out: 'Left early with my agreement.',
  no_show: 'Swapped the day with a colleague.',
  location_missing: 'No signal in the basement. Seen on site.',
  missing_in: 'Start time checked with the team.',
  missing_out: 'End time checked with the team.',
};

const LATE_ARRIVAL_COMMENTS: [author: PersonKey, time: string, body: string][] = [
  ['employee', '09:40', 'The blue line stopped at Marquês de Pombal for twenty minutes.'],
  [
    'manager',
    '13:05',
    'Thanks for telling me. Next time, send a message so that we can cover the prep.',
  ],
];

async function listOpenItems(
  simulation: Simulation,
  viewer: PersonKey,
  lastDay: DayOffset,
): Promise<Inconsistency[]> {
  const query = inconsistencyQuerySchema.parse({ status: 'open', to: simulation.getDate(lastDay) });
  const page = await listInconsistencies(simulation.context, simulation.getActor(viewer), query);
  return page.items;
}

async function archiveOpenItems(simulation: Simulation, lastDay: DayOffset): Promise<void> {
  for (const manager of ['manager', 'otherManager'] as const) {
    for (const { id, kind } of await listOpenItems(simulation, manager, lastDay)) {
      await archiveInconsistency(
        simulation.context,
        simulation.getActor(manager),
        id,
        ARCHIVE_NOTES[kind],
      );
    }
  }
}

async function commentOnLateArrival(
  simulation: Simulation,
  author: PersonKey,
  body: string,
): Promise<void> {
  for (const { id } of await listOpenItems(simulation, 'employee', 0)) {
    await createComment(simulation.context, simulation.getActor(author), {
      targetType: 'inconsistency',
      targetId: id,
      body,
    });
  }
}

/** The daily jobs, and what people do with their results. */
export function scheduleRoutines(simulation: Simulation): void {
  const { context } = simulation;
  const runNightlyJob = (): Promise<void> =>
    judgeDueDays(context, simulation.getActor('admin').company);

  for (const day of listHistoryDays()) {
    simulation.scheduleStep(simulation.getTime(day, '04:30'), runNightlyJob);
    simulation.scheduleStep(simulation.getTime(day, '08:05'), () =>
      createDueAlerts(context, simulation.getActor('admin').company, simulation.getDate(day)),
    );
    simulation.scheduleStep(simulation.getTime(day, '15:45'), () =>
      archiveOpenItems(simulation, day - ARCHIVE_DELAY_DAYS),
    );
  }
  for (const person of PERSON_KEYS) {
    simulation.scheduleStep(simulation.getTime(-3, '21:00'), () =>
      markAllAlertsRead(context, simulation.getActor(person)),
    );
  }
  for (const [author, time, body] of LATE_ARRIVAL_COMMENTS) {
    simulation.scheduleStep(simulation.getTime(-1, time), () =>
      commentOnLateArrival(simulation, author, body),
    );
  }
  simulation.scheduleStep(simulation.endTime, runNightlyJob);

  // Counts the alerts as mailed, so that a new server does not mail its whole history.
  const now = toInstant(simulation.endTime);
  simulation.scheduleStep(simulation.endTime, () => claimAlertsForMail(context.db, now, now));
}
