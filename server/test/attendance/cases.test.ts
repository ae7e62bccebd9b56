import { createCompany, createSignedInMember } from '@shiftlark/dev/factories';
import { getClockState } from '@shiftlark/domain/attendance/clock-state';
import { buildTimeline } from '@shiftlark/domain/attendance/timeline';
import { describe, expect, test } from 'vitest';
import cases from '../../../domain/test/attendance/cases.json';
import {
  getWorkedMinutes,
  listOpenLabels,
  postSelfClock,
  runNightlyAt,
  seedApprovedLeave,
  seedShift,
} from '../support/attendance';
import { startTestServer } from '../support/server';

const server = await startTestServer();

const AFTER_EVERY_CASE = '2026-11-01T12:00:00Z';

async function replayCase({ zone, shifts, approvedLeave = [] }, events, afterEachClock?) {
  const firstDate = shifts[0]?.date ?? events[0].at.slice(0, 10);
  const createdAt = `${firstDate.slice(0, 7)}-01T00:00:00.000Z`;
  const company = await createCompany(server, { timezone: zone, createdAt });
  const member = await createSignedInMember(server, company);
  for (const shift of shifts) await seedShift(server, member, { ...shift, timezone: zone });
  for (const leave of approvedLeave) await seedApprovedLeave(server, member, leave);

  server.setTime(AFTER_EVERY_CASE);
  for (const { type, at } of events) {
    expect((await postSelfClock(member, type, at)).status).toBe(201);
    await afterEachClock?.(company);
  }
  await runNightlyAt(server, company, AFTER_EVERY_CASE);
  return member;
}

async function getOutcome(member) {
  return {
    workedMinutes: await getWorkedMinutes(member),
    inconsistencies: await listOpenLabels(member),
  };
}

describe.each(cases)('$name', (attendanceCase) => {
  const { events, zone } = attendanceCase;
  const { workedMinutes, inconsistencies, nextType = [] } = attendanceCase.expect;

  test('with the clocks in order', async () => {
    const member = await replayCase(attendanceCase, events);

    expect(await getOutcome(member)).toEqual({ workedMinutes, inconsistencies });
  });

  test('with the clocks reversed and a run after each', async () => {
    const member = await replayCase(attendanceCase, events.toReversed(), (company) =>
      runNightlyAt(server, company, AFTER_EVERY_CASE),
    );

    expect(await getOutcome(member)).toEqual({ workedMinutes, inconsistencies });
  });

  test.each(nextType)(
    'the fetched work days give $type as the next type at $now',
    async ({ now, type }) => {
      const member = await replayCase(attendanceCase, events);

      const { items } = (await member.api.get('/work-days?from=2026-10-01&to=2026-10-31')).body;
      const timeline = buildTimeline(
        items.flatMap((day) => day.events),
        items.flatMap((day) => day.shifts),
      );

      expect(getClockState(timeline, Date.parse(now), zone).nextType).toBe(type);
    },
  );
});
