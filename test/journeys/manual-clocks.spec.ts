import { chooseOption, getButton, getDialog, getText } from '../support/actions';
import {
  fillClockTime,
  getClockInput,
  postSelfClock,
  saveClock,
  seedShift,
  selectRadio,
  toOctoberInstant,
} from '../support/attendance-actions';
import { listClocks } from '../support/clock-actions';
import { expect, test } from '../support/fixtures';
import { listRequests, seedRequest } from '../support/request-actions';

test('Add clock suggests the missing out, and asks before a pair of over 16 h', async ({
  openApp,
  server,
  organization: { manager, employee },
}) => {
  await seedShift(server, employee, { date: '2026-10-05' });
  await postSelfClock(employee, 'in', toOctoberInstant(5, '09:00'));
  await server.runJob('nightly');
  const page = await openApp(manager, { path: 'add-clock' });

  await chooseOption(page, 'Employee', /Eva Pinto/);
  await expect(getClockInput(page, 'Time')).toHaveValue('18:00');
  await fillClockTime(page, '2026-10-06', '02:00');
  await selectRadio(page, 'Forgot');
  await saveClock(page);
  await expect(getDialog(page)).toContainText('Counts 17 h since 09:00. That is over 16 hours');
  await getButton(page, 'Keep editing').click();
  expect(await listClocks(employee)).toHaveLength(1);

  await saveClock(page);
  await getButton(page, 'Save anyway').click();
  await expect(getText(page, 'Clock-out at 02:00 added')).toBeVisible();
});

test('Add clock refuses a future or skipped time, and asks which repeated time is meant', async ({
  openApp,
  setTime,
  organization: { manager, employee },
}) => {
  await setTime('2026-10-25T12:00:00Z');
  await postSelfClock(employee, 'in', '2026-10-24T22:00:00+01:00');
  const page = await openApp(manager, { path: `add-clock?memberId=${employee.id}&type=out` });
  await selectRadio(page, 'Forgot');

  for (const [date, expectedError] of [
    ['2026-10-26', /already passed/],
    ['2026-03-29', /does not exist on this date/],
    ['2026-10-25', /happened twice/],
  ]) {
    await fillClockTime(page, date, '01:30');
    await saveClock(page);
    await expect(getText(page, expectedError)).toBeVisible();
  }
  await selectRadio(page, /^The second 01:30/);
  await expect(getText(page, 'Counts 4 h 30 min since 22:00.')).toBeVisible();
  await saveClock(page);

  await expect(getText(page, 'Clock-out at 01:30 added')).toBeVisible();
  expect((await listClocks(employee))[0].at).toBe('2026-10-25T01:30:00.000Z');
});

test('an approved correction replaces the wrong clock in My clocks', async ({
  openApp,
  organization: { manager, employee },
}) => {
  await postSelfClock(employee, 'in', toOctoberInstant(5, '09:00'));
  const { body: wrongClock } = await postSelfClock(employee, 'out', toOctoberInstant(5, '13:00'));
  const page = await openApp(employee, { path: `clocks/${wrongClock.id}` });
  await getButton(page, 'Ask for a correction').click();
  await fillClockTime(page, '2026-10-05', '17:30');
  await selectRadio(page, 'Wrong time');
  await getButton(page, 'Send for approval').click();
  await expect(getText(page, 'Correction sent for approval')).toBeVisible();

  const managerPage = await openApp(manager, { path: 'approvals' });
  await getButton(managerPage, 'Approve: Clock correction, Eva Pinto').click();

  await expect(getText(page, /Voided by Marta Lopes/)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Clocks' }).click();
  await expect(getButton(page, /17:30/).first()).toContainText('8 h 30');
});

test("a correction shows its decider the night's clocks and the hours that it would count", async ({
  openApp,
  organization: { manager, employee },
}) => {
  await postSelfClock(employee, 'in', toOctoberInstant(4, '22:00'));
  const id = await seedRequest(employee, {
    type: 'correction',
    clockType: 'out',
    clockAt: toOctoberInstant(5, '06:30'),
    reason: 'Forgot',
  });
  const page = await openApp(manager, { path: `requests/${id}` });

  await expect(getText(page, 'Counts 8 h 30 min since 22:00.')).toBeVisible();
  await expect(getButton(page, /In at 22:00/)).toBeVisible();
});

test('an employee asks to remove a clock', async ({ openApp, organization: { employee } }) => {
  const { body: clock } = await postSelfClock(employee, 'out', toOctoberInstant(5, '13:00'));
  const page = await openApp(employee, { path: `new-correction?clockId=${clock.id}` });

  await selectRadio(page, 'Remove it');
  await selectRadio(page, 'Clocked by mistake');
  await getButton(page, 'Send for approval').click();

  await expect(getText(page, 'Correction sent for approval')).toBeVisible();
  expect(await listRequests(employee)).toMatchObject([{ wrongClockId: clock.id, clockAt: null }]);
});

test("a correction for a parked clock keeps that clock's seconds", async ({
  openApp,
  organization: { employee },
}) => {
  const at = toOctoberInstant(6, '08:02:41');
  const page = await openApp(employee, { path: `new-correction?type=in&at=${at}` });

  await selectRadio(page, 'Phone problem');
  await getButton(page, 'Send for approval').click();

  await expect(getText(page, 'Correction sent for approval')).toBeVisible();
  expect(await listRequests(employee)).toMatchObject([{ clockType: 'in', clockAt: at }]);
});

test('a correction for a forgotten day goes on from its in to its out', async ({
  openApp,
  server,
  organization: { employee },
}) => {
  await seedShift(server, employee, { date: '2026-10-05' });
  const page = await openApp(employee, { path: 'new-correction?date=2026-10-05' });
  await expect(getClockInput(page, 'Time')).toHaveValue('09:00');

  await selectRadio(page, 'Off site');
  await getButton(page, 'Send for approval').click();
  await expect(getText(page, 'Counts 9 h since 09:00.')).toBeVisible();
  await getButton(page, 'Send for approval').click();

  await expect
    .poll(() => listRequests(employee))
    .toMatchObject([
      { clockAt: toOctoberInstant(5, '18:00') },
      { clockAt: toOctoberInstant(5, '09:00') },
    ]);
});
