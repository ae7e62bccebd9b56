import { formatDateRange } from '@shiftlark/domain/format';
import type { DateRange } from '@shiftlark/domain/time/units';
import { useCallback, useState, type ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../AppText';
import { RangeCalendar } from '../calendar/RangeCalendar';
import { Column } from '../layout/Stack';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

interface DateRangeFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'name'
> {
  startName: FieldPath<Values>;
  endName: FieldPath<Values>;
}

/** Sets two LocalDate fields from a calendar, which starts unfolded while they are empty. */
export function DateRangeField<Values extends FieldValues, Output>({
  form,
  startName,
  endName,
  ...labelProps
}: DateRangeFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value: from, onChange: setFrom, error: startError } = useField({ form, name: startName });
  const { value: to, onChange: setTo, error: endError } = useField({ form, name: endName });
  const range: DateRange | undefined = from && to ? { from, to } : undefined;
  const [isExpanded, setIsExpanded] = useState(!range);
  const error = startError ?? endError;

  const handleChange = useCallback(
    (newRange: DateRange) => {
      setFrom(newRange.from);
      setTo(newRange.to);
    },
    [setFrom, setTo],
  );

  return (
    <Column gap="md">
      <FieldFrame {...labelProps} error={error}>
        <PickerBox
          label={labelProps.label}
          text={range && formatDateRange(range, language)}
          icon={isExpanded ? 'chevron-up' : 'calendar-outline'}
          isInvalid={Boolean(error)}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </FieldFrame>
      {isExpanded && (
        <>
          <RangeCalendar range={range} onChange={handleChange} />
          <AppText variant="hint" color="muted" isCentered>
            {t('common.chooseDays')}
          </AppText>
        </>
      )}
    </Column>
  );
}
