import { countTaps, fillField, getButton, getDialog, getText, openTab } from '../support/actions';
import {
  getClockInput,
  postSelfClock,
  saveClock,
  seedShift,
  selectRadio,
  toOctoberInstant,
} from '../support/attendance-actions';
import { expect, test } from '../support/fixtures';

const YESTERDAY = '2026-10-05';

async function createNoShows(server, members) {
  for (const member of members) await seedShift(server, member, { date: YESTERDAY });
  await server.runJob('nightly');
}

test('acceptance check 2: a clock without a location becomes an inconsistency', async ({
  openApp,
  organization: { manager, employee },
}) => {
  const managerPage = await openApp(manager, { path: 'inconsistencies' });
  await expect(getText(managerPage, 'Nothing to review')).toBeVisible();
  const employeePage = await openApp(employee, { permissions: [] });

  await getButton(employeePage, 'Clock In').click();

  await expect(getButton(managerPage, /^Eva Pinto No location/)).toBeVisible();
  expect((await employee.api.get('/clock-events')).body.items).toMatchObject([
    { type: 'in', lat: null, lng: null, photoPath: null },
  ]);
});

test('acceptance check 8: a manual out archives a missing clock-out, in 4 taps', async ({
  openApp,
  server,
  organization: { manager, employee },
}) => {
  await seedShift(server, employee, { date: YESTERDAY });
  await postSelfClock(employee, 'in', toOctoberInstant(5, '09:02'));
  await server.runJob('nightly');
  const page = await openApp(manager);

  const tapCount = await countTaps(page, async () => {
    await getButton(page, /^Inconsistencies/).click();
    await getButton(page, 'Add clock-out: Eva Pinto, Missing clock-out').click();
    await expect(getText(page, 'Counts 8 h 58 min since 09:02.')).toBeVisible();
    await selectRadio(page, 'Forgot');
    await saveClock(page);
  });

  expect(tapCount).toBe(4);
  await expect(getText(page, 'Nothing to review')).toBeVisible();
  await openTab(page, 'Archived');
  await expect(getButton(page, /^Eva Pinto Missing clock-out/)).toContainText(
    'resolved by manual clock',
  );
});

test('acceptance check 9: an archived inconsistency keeps its comment', async ({
  openApp,
  server,
  organization: { manager, employee },
}) => {
  await seedShift(server, employee, { date: YESTERDAY });
  await postSelfClock(employee, 'in', toOctoberInstant(5, '09:25'));
  await postSelfClock(employee, 'out', toOctoberInstant(5, '18:00'));
  await server.runJob('nightly');
  const page = await openApp(manager, { path: 'inconsistencies' });

  await getButton(page, /In at 09:25, 25 min after the start/).click();
  await fillField(page, 'Comment', 'Was it the train strike?');
  await getButton(page, 'Send comment').click();
  await expect(page.getByRole('textbox', { name: 'Comment' })).toBeEmpty();
  await getButton(page, /^Archive:/).click();
  await fillField(page, 'Note', 'No trains that morning');
  await getButton(getDialog(page), 'Archive').click();
  await expect(getText(page, /Archived by Marta Lopes/)).toBeVisible();

  await getButton(page, 'Back').click();
  await openTab(page, 'Archived');
  await getButton(page, /^Eva Pinto Late arrival.*No trains that morning/).click();
  await expect(getText(page, 'Was it the train strike?')).toBeVisible();
});

test('a manager archives all of one kind with one note', async ({
  openApp,
  server,
  organization: { admin, employee, colleague, otherEmployee },
}) => {
  await postSelfClock(otherEmployee, 'in', toOctoberInstant(5, '09:00'));
  await createNoShows(server, [employee, colleague]);
  const page = await openApp(admin, { path: 'inconsistencies' });
  await getButton(page, 'All types').click();
  await selectRadio(page, 'No-show');

  await getButton(page, 'Archive several').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Archive (2)').click();
  await selectRadio(page, 'Agreed in advance');
  await getButton(getDialog(page), 'Archive').click();

  await expect(getText(page, '2 inconsistencies archived')).toBeVisible();
  expect((await admin.api.get('/inconsistencies?status=open')).body.items).toMatchObject([
    { kind: 'missing_out' },
  ]);
});

test('fixing a missed night shift adds its in and then its out', async ({
  openApp,
  server,
  organization: { manager, employee },
}) => {
  await seedShift(server, employee, { date: YESTERDAY, start: '22:00', end: '06:00' });
  await server.runJob('nightly');
  const page = await openApp(manager, { path: 'inconsistencies' });

  await getButton(page, /^Add clock-in/).click();
  await expect(getClockInput(page, 'Time')).toHaveValue('22:00');
  await selectRadio(page, 'Phone problem');
  await saveClock(page);
  await expect(getText(page, 'Counts 8 h since 22:00.')).toBeVisible();
  await saveClock(page);

  await expect(getText(page, 'Nothing to review')).toBeVisible();
  const { body } = await employee.api.get(`/work-days?from=${YESTERDAY}&to=${YESTERDAY}`);
  expect(body.items).toMatchObject([{ workedMinutes: 480 }]);
});

test("an employee's no-show offers an absence for that day", async ({
  openApp,
  server,
  organization: { employee },
}) => {
  await createNoShows(server, [employee]);
  const [{ id }] = (await employee.api.get('/inconsistencies')).body.items;
  const page = await openApp(employee, { path: `inconsistencies/${id}` });

  await getButton(page, 'Report an absence').click();

  await expect(getButton(page, /5 Oct 2026/).first()).toBeVisible();
});
