import type { ClockType, RequestType } from '@shiftlark/domain/enums';
import type { LocalTime } from '@shiftlark/domain/time/units';
import type { PersonKey } from './people';
import type { DayOffset } from './simulation';

export interface SampleRequest {
  type: RequestType;
  /** The day of submission, comments and outcome. */
  day: DayOffset;
  reason: string;
  leaveDays?: [first: DayOffset, last: DayOffset];
  amount?: string;
  clock?: { type: ClockType; day: DayOffset; time: LocalTime };
  fileNames?: string[];
  /** Written in turn by the manager and the owner. */
  comments?: string[];
  /** Omitted while pending. */
  outcome?: 'approved' | 'withdrawn' | { rejectReason: string };
  /** A justification or cancellation that links to this request. */
  linkedRequest?: SampleRequest;
}

export const SAMPLE_REQUESTS: Partial<Record<PersonKey, SampleRequest[]>> = {
  employee: [
    {
      type: 'vacation',
      day: -34,
      leaveDays: [-24, -22],
      reason: 'Visiting family in Porto',
      outcome: 'approved',
    },
    {
      type: 'expense',
      day: -29,
      amount: '64.90',
      reason: 'Non-slip kitchen shoes',
      fileNames: ['Shoe receipt.pdf'],
      outcome: 'approved',
    },
    {
      type: 'absence',
      day: -17,
      leaveDays: [-16, -16],
      reason: 'Medical appointment',
      outcome: 'approved',
      linkedRequest: {
        type: 'justification',
        day: -15,
        reason: 'Note from the clinic',
        fileNames: ['Clinic note.jpg'],
        outcome: 'approved',
      },
    },
    {
      type: 'vacation',
      day: -20,
      leaveDays: [7, 8],
      reason: 'My sister’s wedding',
      outcome: 'approved',
    },
    {
      type: 'vacation',
      day: -13,
      leaveDays: [29, 31],
      reason: 'Walking the Rota Vicentina',
      outcome: 'approved',
    },
    {
      type: 'correction',
      day: -9,
      clock: { type: 'in', day: -10, time: '09:25' },
      reason: 'I left my phone in the locker',
      outcome: 'approved',
    },
    {
      type: 'absence',
      day: -9,
      leaveDays: [-8, -8],
      reason: 'My son has a fever',
      outcome: 'approved',
      linkedRequest: {
        type: 'justification',
        day: -3,
        reason: 'Paediatrician’s certificate',
        fileNames: ['Certificate.jpg'],
      },
    },
    {
      type: 'other',
      day: -7,
      reason: 'Could I have a locker closer to the kitchen?',
      outcome: 'withdrawn',
    },
    {
      type: 'allowance',
      day: -6,
      amount: '35.00',
      reason: 'Meals during the catering job in Sintra',
      outcome: 'approved',
    },
    {
      type: 'expense',
      day: -2,
      amount: '18.40',
      reason: 'Taxi home after the banquet',
      outcome: { rejectReason: 'The receipt is missing. Please send it again with a photo.' },
    },
    { type: 'vacation', day: -2, leaveDays: [18, 22], reason: 'A week in Madeira' },
    {
      type: 'expense',
      day: -1,
      amount: '42.50',
      reason: 'Herbs and lemons from the Ribeira market',
      fileNames: ['Market invoice.pdf', 'Card slip.jpg'],
      comments: [
        'Was this for the wedding menu?',
        'Yes, the supplier’s delivery came short that morning.',
        'Thanks. I’ll check it against the order.',
      ],
    },
  ],
  colleague: [
    {
      type: 'vacation',
      day: -21,
      leaveDays: [19, 24],
      reason: 'Trip to Salvador',
      outcome: 'approved',
    },
    { type: 'allowance', day: -3, amount: '27.60', reason: 'Travel between split shifts' },
  ],
  dinnerCook: [
    {
      type: 'vacation',
      day: -30,
      leaveDays: [-2, 2],
      reason: 'Family gathering in the Azores',
      outcome: 'approved',
    },
    {
      type: 'other',
      day: -5,
      reason: 'I need a statement of employment for my bank, with my start date and contract type.',
    },
  ],
  baker: [
    {
      type: 'vacation',
      day: -15,
      leaveDays: [11, 13],
      reason: 'Moving house',
      outcome: 'approved',
      linkedRequest: { type: 'cancellation', day: -1, reason: 'The move was postponed' },
    },
  ],
  breakfastCook: [
    {
      type: 'correction',
      day: -1,
      clock: { type: 'out', day: -2, time: '14:35' },
      reason: 'I forgot to clock out',
    },
  ],
  pastryChef: [{ type: 'absence', day: -1, leaveDays: [4, 4], reason: 'Driving test' }],
  manager: [
    {
      type: 'expense',
      day: -2,
      amount: '1249.00',
      reason: 'Replacement stand mixer',
      fileNames: ['Mixer invoice.pdf'],
    },
  ],
  otherEmployee: [
    {
      type: 'vacation',
      day: -8,
      leaveDays: [4, 6],
      reason: 'Long weekend',
      outcome: { rejectReason: 'We are fully booked on those days.' },
    },
    { type: 'vacation', day: -1, leaveDays: [11, 13], reason: 'Long weekend, new dates' },
  ],
  receptionist: [
    {
      type: 'absence',
      day: -14,
      leaveDays: [-13, -13],
      reason: 'Residence permit appointment',
      outcome: 'approved',
    },
  ],
};
