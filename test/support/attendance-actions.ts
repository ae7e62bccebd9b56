import { getButton } from './actions';

export { postSelfClock, seedShift, toOctoberInstant } from '../../server/test/support/attendance';

export function getClockInput(page, label) {
  return page.getByLabel(label, { exact: true });
}

export async function fillClockTime(page, date, time) {
  await getClockInput(page, 'Date').fill(date);
  await getClockInput(page, 'Time').fill(time);
}

export async function selectRadio(page, name) {
  await page.getByRole('radio', { name, exact: typeof name === 'string' }).click();
}

export async function saveClock(page) {
  await getButton(page, 'Save clock').click();
}
