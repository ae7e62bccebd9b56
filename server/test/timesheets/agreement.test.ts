import { createOrganization } from '@shiftlark/dev/factories';
import { sumBy } from '@shiftlark/domain/collections';
import { beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { readPayrollRows, readRecordPages } from './read-exports';
import { createRecordWriter, NOVEMBER, OCTOBER } from './records';
import { createSampleMonth } from './sample-month';

const server = await startTestServer();
const { manager, nightWorker, leaver } = await createSampleMonth(server);
const { api } = manager;

beforeEach(() => server.setTime('2026-11-03T09:00:00Z'));

const roundToMinutes = (seconds) => Math.round(seconds / 60);

function getMinutesByDate(days) {
  const workedDays = days.filter(({ workedSeconds }) => workedSeconds > 0);
  return Object.fromEntries(workedDays.map((day) => [day.date, roundToMinutes(day.workedSeconds)]));
}

describe.each([
  {
    name: 'a night worker',
    member: nightWorker,
    totalMinutes: 2978,
    minutesByDate: {
      '2026-10-05': 440,
      '2026-10-06': 440,
      '2026-10-07': 440,
      '2026-10-08': 510,
      '2026-10-24': 660,
      '2026-10-31': 487,
    },
    printedLines: [
      'Worked 49 h 38 min',
      'Mon, 5 Oct 09:00 17:00 13:00–13:40 7:15 7:20 +0:05',
      'Tue, 6 Oct 09:00 17:00 13:00–13:40 7:15 7:20 +0:05',
      'Wed, 7 Oct 09:00 17:00 13:00–13:40 7:15 7:20 +0:05',
      'Thu, 8 Oct 09:00 17:30* 0:00 8:30',
      'Week 5–11 Oct 2026 21:45 30:31',
      'Sat, 24 Oct 22:00 08:00 (+1) 11:00 11:00',
      'Sat, 31 Oct 21:55 06:02 (+1) 8:00 8:07',
    ],
  },
  {
    name: 'a leaver',
    member: leaver,
    totalMinutes: 370,
    minutesByDate: { '2026-10-02': 370 },
    printedLines: ['Worked 6 h 10 min', 'Fri, 2 Oct 08:00 14:10 0:00 6:10'],
  },
])('the hours of $name', ({ member, totalMinutes, minutesByDate, printedLines }) => {
  const query = `${OCTOBER}&memberId=${member.id}`;

  function expectWorkedDays(days) {
    expect(getMinutesByDate(days)).toEqual(minutesByDate);
    expect(roundToMinutes(sumBy(days, (day) => day.workedSeconds))).toBe(totalMinutes);
  }

  test('in the work days', async () => {
    expectWorkedDays((await api.get(`/work-days?${query}`)).body.items);
  });

  test('in the timesheet list', async () => {
    const { items } = (await api.get(`/timesheets?${OCTOBER}`)).body;
    const { totals } = items.find(({ memberId }) => memberId === member.id);
    expect(roundToMinutes(totals.workedSeconds)).toBe(totalMinutes);
  });

  test('in the timesheet detail', async () => {
    expectWorkedDays((await api.get(`/timesheets/${member.id}?${OCTOBER}`)).body.days);
  });

  test('in the summary series', async () => {
    expectWorkedDays((await api.get(`/timesheets/summary?${query}`)).body.days);
  });

  test.each(['csv', 'xlsx'])('in the %s by day', async (format) => {
    const rows = await readPayrollRows(api, format, `${query}&by=day`);
    expectWorkedDays(
      rows.map((row) => ({ date: row.Date, workedSeconds: row['Worked hours'] * 3600 })),
    );
  });

  test.each(['csv', 'xlsx'])('in the %s by person', async (format) => {
    const rows = await readPayrollRows(api, format, `${OCTOBER}&by=person`);
    const row = rows.find(({ Name }) => Name === member.displayName);
    expect(Math.round(row['Worked hours'] * 60)).toBe(totalMinutes);
  });

  test('in the PDF', async () => {
    const text = (await readRecordPages(api, query)).join(' ');
    for (const line of printedLines) expect(text).toContain(line);
  });
});

test('a night that starts on the 31st adds nothing to the next month', async () => {
  const { totals } = (await api.get(`/timesheets/summary?${NOVEMBER}`)).body;
  expect(totals).toMatchObject({ workedSeconds: 0, scheduledSeconds: 0 });
});

test('the summary adds up all members', async () => {
  const { totals } = (await api.get(`/timesheets/summary?${OCTOBER}`)).body;
  expect(totals).toMatchObject({
    workedSeconds: (2978 + 370) * 60,
    scheduledSeconds: 2925 * 60,
    differenceSeconds: 903 * 60,
    leaveSeconds: 480 * 60,
    workedDays: 7,
    absenceDays: 1,
  });
});

test('in mid-month, the screen and the export leave later shifts out of the difference', async () => {
  const { employee } = await createOrganization(server);
  const { insertShift, insertPair } = createRecordWriter(server, employee);
  await insertShift('2026-11-02', '09:00', '17:00');
  await insertPair('2026-11-02T09:30:00Z', '2026-11-02T17:00:00Z');
  await insertShift('2026-11-04', '09:00', '17:00');

  const { totals } = (await employee.api.get(`/timesheets/summary?${NOVEMBER}`)).body;
  const rows = await readPayrollRows(employee.api, 'csv', `${NOVEMBER}&by=person`);

  expect(totals).toMatchObject({ differenceSeconds: -1800, upcomingSeconds: 8 * 3600 });
  expect(rows).toMatchObject([{ 'Difference in hours': -0.5, 'Scheduled hours still to come': 8 }]);
});
