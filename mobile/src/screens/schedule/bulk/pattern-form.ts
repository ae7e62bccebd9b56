import type { RosterPattern, RosterRange } from '@shiftlark/domain/schemas/roster';
import type { ShiftTemplate } from '@shiftlark/domain/schemas/shift';
import type { LocalDate } from '@shiftlark/domain/time/units';
import type { SchemaForm } from '../../../components/forms/useSchemaForm';

/** Holds the fields of both kinds, so that switching between them loses no input. */
export interface PatternValues extends RosterRange {
  kind: RosterPattern['kind'];
  shifts: (ShiftTemplate & { weekdays: number[]; daysOn: number; daysOff: number })[];
  cycleStartDate: LocalDate | null;
  staggerDays: number;
  skipHolidays: boolean;
}

export type PatternForm = SchemaForm<PatternValues, RosterPattern>;
