import { addDays, getMonthRange, getWeekRange } from '@shiftlark/domain/time/dates';
import { DAYS_PER_WEEK } from '@shiftlark/domain/time/ranges';
import type { DateRange } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { DateRangeField } from '../../../components/forms/DateRangeField';
import { useField } from '../../../components/forms/useField';
import type { SchemaForm } from '../../../components/forms/useSchemaForm';
import { Column, Row } from '../../../components/layout/Stack';
import { useToday } from '../../../hooks/useNow';

interface PresetRangeFieldProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  startName: FieldPath<Values>;
  endName: FieldPath<Values>;
}

/** A `DateRangeField` with the usual rostering periods one tap away. */
export function PresetRangeField<Values extends FieldValues, Output>({
  form,
  startName,
  endName,
}: PresetRangeFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { value: from, onChange: setFrom } = useField({ form, name: startName });
  const { value: to, onChange: setTo } = useField({ form, name: endName });
  const label = t('common.dates');
  const presets = [
    { name: 'nextWeek', range: getWeekRange(addDays(today, DAYS_PER_WEEK)) },
    { name: 'restOfMonth', range: { from: today, to: getMonthRange(today).to } },
    { name: 'nextMonth', range: getMonthRange(today, 1) },
    {
      name: 'nextThreeMonths',
      range: { from: getMonthRange(today, 1).from, to: getMonthRange(today, 3).to },
    },
  ] as const;

  function selectRange(range: DateRange): void {
    setFrom(range.from);
    setTo(range.to);
  }

  return (
    <Column gap="md">
      <DateRangeField form={form} startName={startName} endName={endName} label={label} />
      <Row gap="sm" isWrapping role="radiogroup" aria-label={label}>
        {presets.map(({ name, range }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`schedule.range.${name}`)}
            isSelected={range.from === from && range.to === to}
            onPress={() => selectRange(range)}
          />
        ))}
      </Row>
    </Column>
  );
}
