import { createOrganization, createSignedInMember } from '@shiftlark/dev/factories';
import { createRecordWriter } from './records';

async function insertNightWorkerRecords(
  { insertShift, insertPair, insertClock, insertRequest },
  manager,
) {
  await insertShift('2026-09-30', '22:00', '06:00');
  await insertPair('2026-09-30T22:00:00+01:00', '2026-10-01T06:00:00+01:00');

  // Three days with 20 s each that round away daily but add a minute to the month.
  for (const date of ['2026-10-05', '2026-10-06', '2026-10-07']) {
    await insertShift(date, '09:00', '17:00', 45);
    await insertPair(`${date}T09:00:00+01:00`, `${date}T13:00:00+01:00`);
    await insertPair(`${date}T13:40:00+01:00`, `${date}T17:00:20+01:00`);
  }

  await insertClock('out', '2026-10-08T11:00:00+01:00', {
    voidedBy: manager.id,
    voidedAt: '2026-10-09T10:00:00+01:00',
    voidReason: '=Tapped by mistake',
  });
  await insertPair('2026-10-08T09:00:00+01:00', '2026-10-08T17:30:00+01:00', {
    source: 'manual',
    createdBy: manager.id,
    createdAt: '2026-10-09T10:05:00+01:00',
    reason: 'Saída confirmada na receção',
  });

  await insertClock('in', '2026-10-12T09:00:00+01:00');
  await insertShift('2026-10-14', '09:00', '17:00');
  await insertRequest({
    type: 'absence',
    status: 'approved',
    startDate: '2026-10-14',
    endDate: '2026-10-14',
  });

  // The clocks go back during the first night; the second ends in November.
  await insertShift('2026-10-24', '22:00', '08:00');
  await insertPair('2026-10-24T22:00:00+01:00', '2026-10-25T08:00:00+00:00');
  await insertShift('2026-10-31', '22:00', '06:00');
  await insertPair('2026-10-31T21:55:00+00:00', '2026-11-01T06:02:00+00:00');
}

/** October 2026 in Lisbon, with nights, a daylight-saving change, a void and a leaver. */
export async function createSampleMonth(server) {
  const organization = await createOrganization(server);
  const { company, team, manager } = organization;
  const createReport = (values) =>
    createSignedInMember(server, company, { teamId: team.id, managerId: manager.id, ...values });

  const nightWorker = await createReport({
    displayName: 'Inês Wałęsa-Ștefan',
    employeeNumber: 'E-007',
  });
  await insertNightWorkerRecords(createRecordWriter(server, nightWorker), manager);

  const leaver = await createReport({
    displayName: 'João Leão',
    active: false,
    leftAt: '2026-10-10T12:00:00Z',
  });
  await createRecordWriter(server, leaver).insertPair(
    '2026-10-02T08:00:00+01:00',
    '2026-10-02T14:10:00+01:00',
  );
  return { ...organization, nightWorker, leaver };
}
