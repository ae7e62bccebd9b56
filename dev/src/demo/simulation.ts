import type { Company } from '@shiftlark/domain/schemas/company';
import { addDays } from '@shiftlark/domain/time/dates';
import type { EpochMs, LocalDate, LocalTime } from '@shiftlark/domain/time/units';
import { resolveLocalTime, toLocalDate } from '@shiftlark/domain/time/zones';
import { getCurrentInstant, type Actor, type Context } from '@shiftlark/server/core/context';
import {
  createSession,
  getActor,
  getSessionId,
  getValidSession,
  type Session,
} from '@shiftlark/server/core/sessions';
import { upsertAccount } from '@shiftlark/server/db/queries/accounts';
import { getDemoEmail, type PersonKey } from './people';

export const TIMEZONE = 'Europe/Lisbon';

/** Days after today. Negative in the past. */
export type DayOffset = number;

export const SETUP_DAY: DayOffset = -36;
export const LEAVING_DAY: DayOffset = -11;

/** Runs service calls in chronological order, with the clock moved to the time of each. */
export class Simulation {
  readonly context: Context;
  readonly endTime: EpochMs;
  private currentTime: EpochMs;
  private readonly steps: { time: EpochMs; runStep: () => Promise<unknown> }[] = [];
  private readonly actors = new Map<PersonKey, Actor>();

  constructor(context: Context) {
    this.endTime = context.clock.getTime();
    this.currentTime = this.endTime;
    this.context = { ...context, clock: { getTime: () => this.currentTime } };
  }

  getDate(day: DayOffset): LocalDate {
    return addDays(toLocalDate(this.endTime, TIMEZONE), day);
  }

  getTime(day: DayOffset, localTime: LocalTime): EpochMs {
    return resolveLocalTime(this.getDate(day), localTime, TIMEZONE);
  }

  getActor(person: PersonKey): Actor {
    const actor = this.actors.get(person);
    if (!actor) throw new Error(`Demo person "${person}" has not joined yet`);
    return actor;
  }

  getMemberId(person: PersonKey): string {
    return this.getActor(person).member.id;
  }

  /** Creates the account of `person`, whose session `joinCompany` must give a membership. */
  async registerActor(
    person: PersonKey,
    joinCompany: (session: Session) => Promise<unknown>,
  ): Promise<void> {
    const { context } = this;
    const account = await upsertAccount(context.db, {
      email: getDemoEmail(person),
      language: 'en',
      createdAt: getCurrentInstant(context),
    });
    const sessionId = getSessionId(await createSession(context, account.id));
    await joinCompany(await getValidSession(context, sessionId));
    this.actors.set(person, getActor(await getValidSession(context, sessionId)));
  }

  setCompany(company: Company): void {
    for (const actor of this.actors.values()) actor.company = company;
  }

  /** A step in the future is dropped. Steps with equal times run in the order of scheduling. */
  scheduleStep(time: EpochMs, runStep: () => Promise<unknown>): void {
    if (time <= this.endTime) this.steps.push({ time, runStep });
  }

  async runSteps(): Promise<void> {
    for (const { time, runStep } of this.steps.toSorted(
      (first, second) => first.time - second.time,
    )) {
      this.currentTime = time;
      await runStep();
    }
  }
}

/** The days from the one after the company's setup to `lastDay`, inclusive. */
export function listHistoryDays(lastDay: DayOffset = 0): DayOffset[] {
  return Array.from({ length: lastDay - SETUP_DAY }, (_, index) => SETUP_DAY + 1 + index);
}
