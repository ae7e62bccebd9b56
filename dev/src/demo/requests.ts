import { randomUUID } from 'node:crypto';
import { newRequestSchema } from '@shiftlark/domain/schemas/new-request';
import { MINUTE_MS, toInstant } from '@shiftlark/domain/time/units';
import { createComment } from '@shiftlark/server/services/comments';
import { createRequest } from '@shiftlark/server/services/requests/create-request';
import { decideRequest, withdrawRequest } from '@shiftlark/server/services/requests/transitions';
import { getSupervisor, PERSON_KEYS, type PersonKey } from './people';
import { SAMPLE_REQUESTS, type SampleRequest } from './sample-requests';
import type { DayOffset, Simulation } from './simulation';
import { uploadDocument } from './uploads';

const STEP_INTERVAL_MS = 23 * MINUTE_MS;

interface PlannedRequest extends SampleRequest {
  id: string;
  person: PersonKey;
  linkedRequestId?: string;
}

export function isOnLeave(person: PersonKey, day: DayOffset): boolean {
  return (SAMPLE_REQUESTS[person] ?? []).some(
    ({ leaveDays, outcome }) =>
      outcome === 'approved' && leaveDays && leaveDays[0] <= day && day <= leaveDays[1],
  );
}

async function submitRequest(simulation: Simulation, request: PlannedRequest): Promise<void> {
  const { person, leaveDays, clock, fileNames = [] } = request;
  const attachments: string[] = [];
  for (const name of fileNames) attachments.push(await uploadDocument(simulation, person, name));

  const input = newRequestSchema.parse({
    ...request,
    attachments,
    startDate: leaveDays && simulation.getDate(leaveDays[0]),
    endDate: leaveDays && simulation.getDate(leaveDays[1]),
    clockType: clock?.type,
    clockAt: clock && toInstant(simulation.getTime(clock.day, clock.time)),
  });
  await createRequest(simulation.context, simulation.getActor(person), input);
}

async function applyOutcome(
  simulation: Simulation,
  { id, person, outcome }: PlannedRequest,
): Promise<void> {
  const { context } = simulation;
  const manager = simulation.getActor(getSupervisor(person));
  if (outcome === 'withdrawn') await withdrawRequest(context, simulation.getActor(person), id);
  else if (outcome === 'approved') await decideRequest(context, manager, id, { status: outcome });
  else if (outcome) await decideRequest(context, manager, id, { status: 'rejected', ...outcome });
}

function scheduleRequest(simulation: Simulation, request: PlannedRequest): void {
  const { id, person, day, comments = [], linkedRequest } = request;
  const commentSteps = comments.map((body, index) => () => {
    const author = simulation.getActor(index % 2 === 0 ? getSupervisor(person) : person);
    return createComment(simulation.context, author, { targetType: 'request', targetId: id, body });
  });
  const steps = [
    () => submitRequest(simulation, request),
    ...commentSteps,
    () => applyOutcome(simulation, request),
  ];
  const startTime =
    simulation.getTime(day, '10:05') + PERSON_KEYS.indexOf(person) * STEP_INTERVAL_MS;
  for (const [index, runStep] of steps.entries()) {
    simulation.scheduleStep(startTime + index * STEP_INTERVAL_MS, runStep);
  }

  if (linkedRequest) {
    scheduleRequest(simulation, {
      ...linkedRequest,
      id: randomUUID(),
      person,
      linkedRequestId: id,
    });
  }
}

export function scheduleRequests(simulation: Simulation): void {
  for (const person of PERSON_KEYS) {
    for (const request of SAMPLE_REQUESTS[person] ?? []) {
      scheduleRequest(simulation, { ...request, id: randomUUID(), person });
    }
  }
}
