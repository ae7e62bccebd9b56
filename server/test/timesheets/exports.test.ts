import { createApiClient } from '@shiftlark/dev/api-client';
import { createSignedInMember } from '@shiftlark/dev/factories';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { readPayrollRows, readRecordPages } from './read-exports';
import { createRecordWriter, OCTOBER } from './records';
import { createSampleMonth } from './sample-month';

const server = await startTestServer();
const { company, manager, employee, colleague, nightWorker, otherTeam } =
  await createSampleMonth(server);
const { insertPayment } = createRecordWriter(server, employee);
await insertPayment('42.50');
await insertPayment('9.99', { type: 'allowance', currency: 'CHF' });

describe.each(['csv', 'xlsx'])('the payroll %s', (format) => {
  test('gives each timestamp its own offset', async () => {
    expect(
      await readPayrollRows(nightWorker.api, format, 'from=2026-10-24&to=2026-10-24'),
    ).toMatchObject([
      { 'First in': '2026-10-24T22:00:00+01:00', 'Last out': '2026-10-25T08:00:00+00:00' },
    ]);
  });

  test.each(['day', 'person'])('by %s has a numeric column for each currency', async (by) => {
    expect(await readPayrollRows(employee.api, format, `${OCTOBER}&by=${by}`)).toMatchObject([
      { 'Expenses (EUR)': 42.5, 'Allowances (EUR)': 0, 'Allowances (CHF)': 9.99 },
    ]);
  });

  test('keeps a name that begins with = as text', async () => {
    const { api } = await createSignedInMember(server, company, { displayName: '=1+1' });
    const [row] = await readPayrollRows(api, format, `${OCTOBER}&by=person`);
    expect(row.Name).toBe({ csv: "'=1+1", xlsx: '=1+1' }[format]);
  });

  test('is named after its member and period', async () => {
    const { headers } = await colleague.api.get(`/exports/payroll?${OCTOBER}&format=${format}`);
    expect(headers.get('content-disposition')).toBe(
      `attachment; filename="payroll-by-day_caio-brandao_2026-10-01_2026-10-31.${format}"`,
    );
  });
});

test("payroll headings are in the reader's language", async () => {
  const api = createApiClient(server.url, manager.token, 'pt');
  expect(String((await api.get(`/exports/payroll?${OCTOBER}`)).body)).toContain(
    ';Horas trabalhadas;',
  );
});

describe('the working-time PDF', async () => {
  const [ownPage] = await readRecordPages(nightWorker.api, OCTOBER);

  test('prints an accented name', () => {
    expect(ownPage).toContain('Inês Wałęsa-Ștefan');
  });

  test('says who added a manual clock, when and why', () => {
    expect(ownPage).toContain(
      'Out · 8 Oct 2026, 17:30 Added Marta Lopes 9 Oct 2026, 10:05 Saída confirmada na receção',
    );
  });

  test('says who voided a clock, when and why', () => {
    expect(ownPage).toContain(
      'Out · 8 Oct 2026, 11:00 Voided Marta Lopes 9 Oct 2026, 10:00 =Tapped by mistake',
    );
  });

  test('notes an unpaired clock', () => {
    expect(ownPage).toContain('09:00 unpaired');
  });

  test('starts a page for each member of a team', async () => {
    const names = ['Caio', 'Eva', 'Inês', 'João', 'Marta'];
    expect(await readRecordPages(manager.api, OCTOBER)).toEqual(
      names.map((name) => expect.stringMatching(`record ${name} .* Page 1 of 1`)),
    );
  });

  test('repeats the header on the numbered pages of a long period', async () => {
    expect(await readRecordPages(nightWorker.api, 'from=2026-09-01&to=2026-10-31')).toEqual([
      expect.stringMatching('Day Start End .* Page 1 of 2'),
      expect.stringMatching("Day Start End .* Employee's signature .* Page 2 of 2"),
    ]);
  });

  test("is in the reader's language", async () => {
    const [page] = await readRecordPages(
      createApiClient(server.url, employee.token, 'es'),
      OCTOBER,
    );
    expect(page).toContain('Registro de jornada');
  });

  test('is refused when nobody matches', async () => {
    const { body } = await manager.api.get(
      `/exports/working-time?${OCTOBER}&teamId=${otherTeam.id}`,
    );
    expect(body.code).toBe('export_empty');
  });
});
