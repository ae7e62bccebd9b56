import type { Language } from '@shiftlark/domain/enums';
import { formatDate, formatDateRange } from '@shiftlark/domain/format';
import { timesheetPeriodSchema } from '@shiftlark/domain/schemas/timesheets';
import { getMonthRange, getWeekRange } from '@shiftlark/domain/time/dates';
import type { DateRange } from '@shiftlark/domain/time/units';
import { getAdjacentPeriod, isWholeMonth } from '@shiftlark/domain/timesheets/periods';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DateRangeField } from '../../components/forms/DateRangeField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { FilterBar } from '../../components/layout/FilterBar';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Row } from '../../components/layout/Stack';
import { Sheet } from '../../components/overlays/Sheet';
import { PeriodStepper } from '../../components/PeriodStepper';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useNow';

interface PeriodProps {
  period: DateRange;
  onChange: (period: DateRange) => void;
}

export function formatPeriod(period: DateRange, language: Language): string {
  return isWholeMonth(period)
    ? formatDate(period.from, language, 'monthYear')
    : formatDateRange(period, language);
}

function usePresets({
  from,
  to,
}: DateRange): { label: string; range: DateRange; isSelected: boolean }[] {
  const { t } = useTranslation();
  const today = useToday();
  const month = getMonthRange(today);
  const week = getWeekRange(today);
  return [
    { label: t('common.thisMonth'), range: month },
    { label: t('timesheets.period.lastMonth'), range: getAdjacentPeriod(month, -1) },
    { label: t('common.thisWeek'), range: week },
    { label: t('timesheets.period.lastWeek'), range: getAdjacentPeriod(week, -1) },
  ].map(({ label, range }) => ({
    label,
    range,
    isSelected: range.from === from && range.to === to,
  }));
}

function PeriodSheet({
  period,
  onChange,
  onClose,
}: PeriodProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const presets = usePresets(period);
  const form = useSchemaForm<Partial<DateRange>, DateRange>(timesheetPeriodSchema, {});

  function selectPeriod(range: DateRange): void {
    onClose();
    onChange(range);
  }

  return (
    <Sheet
      title={t('timesheets.period.title')}
      onClose={onClose}
      footer={
        <Button label={t('timesheets.period.apply')} onPress={form.handleSubmit(selectPeriod)} />
      }
    >
      <ScrollBody>
        <Row gap="sm" isWrapping role="radiogroup" aria-label={t('timesheets.period.title')}>
          {presets.map(({ range, ...chipProps }) => (
            <Chip
              key={chipProps.label}
              role="radio"
              {...chipProps}
              onPress={() => selectPeriod(range)}
            />
          ))}
        </Row>
        <DateRangeField
          form={form}
          startName="from"
          endName="to"
          label={t('timesheets.period.custom')}
        />
      </ScrollBody>
    </Sheet>
  );
}

/** Steps through periods or chooses any other. `children` are further filter chips. */
export function PeriodBar({
  period,
  onChange,
  children,
}: PeriodProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const preset = usePresets(period).find(({ isSelected }) => isSelected);
  return (
    <>
      <PeriodStepper
        period={period}
        getAdjacentPeriod={getAdjacentPeriod}
        formatTitle={(shownPeriod) => formatPeriod(shownPeriod, language)}
        onChange={onChange}
      />
      <FilterBar>
        <Chip
          role="button"
          icon="calendar-outline"
          label={preset?.label ?? t('timesheets.period.title')}
          isSelected={false}
          onPress={() => setIsSheetOpen(true)}
        />
        {children}
      </FilterBar>
      {isSheetOpen && (
        <PeriodSheet period={period} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
