import { createAllocation } from '@shiftlark/server/services/records/allocations';
import { createDocument } from '@shiftlark/server/services/records/documents';
import { createPolicy } from '@shiftlark/server/services/records/policies';
import { getSupervisor, PERSON_KEYS, type PersonKey } from './people';
import { SETUP_DAY, type DayOffset, type Simulation } from './simulation';
import { uploadDocument } from './uploads';

type DocumentRow = [person: PersonKey, title: string, category: string, expiryDay?: DayOffset];
type PolicyRow = [
  person: PersonKey,
  plan: keyof typeof INSURANCE_PLANS,
  policyNumber: string,
  expiryDay: DayOffset,
];
type AllocationRow = [
  person: PersonKey,
  projectName: string,
  percent: number,
  firstDay: DayOffset,
  lastDay?: DayOffset,
];

const DOCUMENTS: DocumentRow[] = [
  ...PERSON_KEYS.map((person): DocumentRow => [person, 'Employment contract', 'Contract']),
  ['employee', 'Food hygiene certificate', 'Training', 28],
  ['employee', 'First aid certificate', 'Training', -6],
  ['employee', 'Citizen card', 'Identity', 840],
  ['colleague', 'Residence permit', 'Identity', 9],
  ['dinnerCook', 'Occupational health assessment', 'Health', -15],
  ['baker', 'Night work health assessment', 'Health', 190],
  ['manager', 'HACCP supervisor certificate', 'Training', 310],
  ['otherEmployee', 'Fire warden certificate', 'Training', 17],
];

const INSURANCE_PLANS = {
  health: {
    insurer: 'Tejo Saúde',
    coverage: 'Health: consultations, hospital stays and dental care',
  },
  accident: {
    insurer: 'Sete Colinas Seguros',
    coverage: 'Accidents at work and on the way to work',
  },
  travel: { insurer: 'Caravela Viagens', coverage: 'Travel for off-site catering' },
};

const POLICIES: PolicyRow[] = [
  ['employee', 'health', 'TS-204-118-73', 245],
  ['employee', 'accident', 'AT-7731-0942', 19],
  ['employee', 'travel', 'CV-55018', -20],
  ['manager', 'health', 'TS-204-118-41', 245],
  ['colleague', 'health', 'TS-204-118-86', 245],
  ['baker', 'accident', 'AT-7731-0957', 130],
  ['otherEmployee', 'health', 'TS-204-119-02', 245],
];

const ALLOCATIONS: AllocationRow[] = [
  ['employee', 'Restaurant service', 60, -180],
  ['employee', 'Weddings and banquets', 40, -21, 40],
  ['employee', 'Rooftop bar opening', 30, 41, 120],
  ['employee', 'New breakfast menu', 25, -110, -22],
  ['colleague', 'Restaurant service', 80, -180],
  ['colleague', 'Weddings and banquets', 40, -7, 21],
  ['manager', 'Rooftop bar opening', 20, -14, 120],
  ['otherEmployee', 'Booking system migration', 50, -30, 60],
];

async function createRecords(simulation: Simulation): Promise<void> {
  const { context } = simulation;
  const admin = simulation.getActor('admin');
  const getOptionalDate = (day?: DayOffset): string | null =>
    day === undefined ? null : simulation.getDate(day);

  for (const [person, title, category, expiryDay] of DOCUMENTS) {
    const uploader = getSupervisor(person);
    await createDocument(context, simulation.getActor(uploader), {
      memberId: simulation.getMemberId(person),
      title,
      category,
      expiresOn: getOptionalDate(expiryDay),
      path: await uploadDocument(simulation, uploader, `${title}.pdf`),
    });
  }
  for (const [person, plan, policyNumber, expiryDay] of POLICIES) {
    await createPolicy(context, admin, {
      ...INSURANCE_PLANS[plan],
      memberId: simulation.getMemberId(person),
      policyNumber,
      expiresOn: simulation.getDate(expiryDay),
    });
  }
  for (const [person, projectName, percent, firstDay, lastDay] of ALLOCATIONS) {
    await createAllocation(context, admin, {
      memberId: simulation.getMemberId(person),
      projectName,
      percent,
      from: simulation.getDate(firstDay),
      to: getOptionalDate(lastDay),
    });
  }
}

export function scheduleRecords(simulation: Simulation): void {
  simulation.scheduleStep(simulation.getTime(SETUP_DAY, '16:00'), () => createRecords(simulation));
}
