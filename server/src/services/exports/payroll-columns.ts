import type { ClockTimes } from '@shiftlark/domain/attendance/timeline';
import type { Money } from '@shiftlark/domain/money';
import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheets';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { toLocalDate, toOffsetTimestamp } from '@shiftlark/domain/time/zones';
import type { DaySpan } from '@shiftlark/domain/timesheets/day-span';
import { toDecimalHours } from '@shiftlark/domain/timesheets/totals';
import { removeDuplicates } from '@shiftlark/domain/collections';
import type { TimesheetMember } from '../../db/queries/timesheets';
import type { TableCell, TableColumn } from '../../formats/table';
import type { timesheets as messages } from '../../i18n/en/timesheets';
import type { Selection } from '../timesheets/selection';

export interface PersonEntry {
  member: TimesheetMember;
  totals: TimesheetTotals;
}

export interface DayEntry extends PersonEntry {
  date: LocalDate;
  span: DaySpan<ClockTimes>;
}

type HeadingKey = keyof typeof messages.columns;

export interface PayrollColumn<Entry = PersonEntry> extends Omit<TableColumn, 'heading'> {
  key: HeadingKey;
  currency?: string;
  getValue: (entry: Entry) => TableCell;
}

type NumericTotal = Exclude<keyof TimesheetTotals, 'expenses' | 'allowances'>;

function defineHoursColumn(key: HeadingKey, total: NumericTotal): PayrollColumn {
  return { key, type: 'decimal', getValue: ({ totals }) => toDecimalHours(totals[total]) };
}

function defineCountColumn(key: HeadingKey, total: NumericTotal): PayrollColumn {
  return { key, type: 'integer', getValue: ({ totals }) => totals[total] };
}

function defineClockColumn(key: 'firstIn' | 'lastOut'): PayrollColumn<DayEntry> {
  return {
    key,
    type: 'text',
    width: 26,
    getValue({ span }) {
      const clock = span[key];
      return clock ? toOffsetTimestamp(Date.parse(clock.at), clock.timezone) : null;
    },
  };
}

const MEMBER_COLUMNS: PayrollColumn[] = [
  { key: 'name', type: 'text', width: 28, getValue: ({ member }) => member.displayName },
  { key: 'employeeNumber', type: 'text', getValue: ({ member }) => member.employeeNumber },
  { key: 'email', type: 'text', width: 32, getValue: ({ member }) => member.email },
  { key: 'team', type: 'text', width: 18, getValue: ({ member }) => member.teamName },
];

const TOTAL_COLUMNS: PayrollColumn[] = [
  defineHoursColumn('scheduledHours', 'scheduledSeconds'),
  defineHoursColumn('workedHours', 'workedSeconds'),
  defineHoursColumn('differenceHours', 'differenceSeconds'),
  defineHoursColumn('leaveHours', 'leaveSeconds'),
  defineHoursColumn('upcomingHours', 'upcomingSeconds'),
  defineCountColumn('vacationDays', 'vacationDays'),
  defineCountColumn('absenceDays', 'absenceDays'),
  defineCountColumn('inconsistencies', 'inconsistencyCount'),
  defineCountColumn('openInconsistencies', 'openInconsistencyCount'),
];

function getAmount(items: readonly Money[], currency: string): number {
  return Number(items.find((item) => item.currency === currency)?.amount ?? 0);
}

/**
 * Two columns for each currency, so that no column mixes currencies. They come last, and the
 * company's first, so that a foreign currency moves no other column.
 */
function listMoneyColumns({ company, paymentsByMemberId }: Selection): PayrollColumn[] {
  const currencies = [...paymentsByMemberId.values()].flat().map(({ currency }) => currency);
  return removeDuplicates([company.currency, ...currencies.sort()]).flatMap((currency) =>
    (['expenses', 'allowances'] as const).map((key): PayrollColumn => ({
      key,
      currency,
      type: 'decimal',
      getValue: ({ totals }) => getAmount(totals[key], currency),
    })),
  );
}

export function listDayColumns(selection: Selection): PayrollColumn<DayEntry>[] {
  return [
    ...MEMBER_COLUMNS,
    { key: 'date', type: 'date', getValue: ({ date }) => date },
    defineClockColumn('firstIn'),
    defineClockColumn('lastOut'),
    {
      key: 'breakHours',
      type: 'decimal',
      getValue: ({ span }) => toDecimalHours(span.breakSeconds),
    },
    ...TOTAL_COLUMNS,
    ...listMoneyColumns(selection),
  ];
}

export function listPersonColumns(selection: Selection): PayrollColumn[] {
  const { company, range } = selection;
  return [
    ...MEMBER_COLUMNS,
    { key: 'from', type: 'date', getValue: () => range.from },
    { key: 'to', type: 'date', getValue: () => range.to },
    {
      key: 'leftOn',
      type: 'date',
      getValue: ({ member }) =>
        member.leftAt && toLocalDate(Date.parse(member.leftAt), company.timezone),
    },
    defineCountColumn('workedDays', 'workedDays'),
    ...TOTAL_COLUMNS,
    ...listMoneyColumns(selection),
  ];
}
