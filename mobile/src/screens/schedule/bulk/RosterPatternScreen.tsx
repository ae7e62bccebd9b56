import { removeDuplicates } from '@shiftlark/domain/collections';
import { formatShiftTimes } from '@shiftlark/domain/format';
import { patternDraftSchema } from '@shiftlark/domain/schemas/roster-drafts';
import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApplyPatternMutation } from '../../../api/roster';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormCard } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TimezoneNote } from '../../../components/TimezoneNote';
import { useMembership } from '../../../hooks/useMembership';
import { DEFAULT_SHIFT } from '../ShiftTimeFields';
import { useWeekParam } from '../useWeekParam';
import { BulkChangeForm } from './BulkChangeForm';
import type { PatternValues } from './pattern-form';
import { PatternShiftCard } from './PatternShiftCard';
import { PeopleField } from './PeopleField';
import { PresetRangeField } from './PresetRangeField';
import { SkipHolidaysField } from './SkipHolidaysField';

const PATTERN_KINDS = ['weekly', 'rotation'] as const;

export function RosterPatternScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  const { defaultRange } = useWeekParam();
  const [applyPattern] = useApplyPatternMutation();
  const newShift = { ...DEFAULT_SHIFT, weekdays: company.workingWeekdays, daysOn: 4, daysOff: 4 };
  const initialValues: PatternValues = {
    ...defaultRange,
    memberIds: [],
    kind: 'weekly',
    shifts: [newShift],
    cycleStartDate: null,
    staggerDays: 0,
    skipHolidays: false,
  };
  const form = useSchemaForm(patternDraftSchema, initialValues);
  const { value: kind, onChange: setKind } = useController({
    control: form.control,
    name: 'kind',
  }).field;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'shifts' });

  return (
    <BulkChangeForm
      title={t('schedule.pattern.title')}
      subtitle={t('schedule.pattern.subtitle')}
      form={form}
      sendChange={applyPattern}
      getRange={({ from, to }) => ({ from, to })}
      describeBody={({ days }) => removeDuplicates(days.flat().map(formatShiftTimes)).join(', ')}
    >
      <FormCard>
        <PeopleField form={form} name="memberIds" />
        <PresetRangeField form={form} startName="from" endName="to" />
      </FormCard>
      <SegmentedControl
        options={PATTERN_KINDS.map((value) => ({ value, label: t(`schedule.pattern.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <AppText variant="hint" color="muted" isCentered>
        {t(`schedule.pattern.${kind}Hint`)}
      </AppText>
      {fields.map(({ id }, index) => (
        <PatternShiftCard
          key={id}
          form={form}
          kind={kind}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button
        variant="tinted"
        size="small"
        icon="add"
        label={t('schedule.pattern.addShift')}
        onPress={() => append({ ...newShift, weekdays: [] }, { shouldFocus: false })}
      />
      {kind === 'rotation' && (
        <FormCard>
          <NumberField
            form={form}
            name="staggerDays"
            label={t('schedule.pattern.stagger')}
            hint={t('schedule.pattern.staggerHint')}
            selectTextOnFocus
          />
          <DateTimeField
            form={form}
            name="cycleStartDate"
            mode="date"
            isOptional
            label={t('schedule.pattern.cycleStart')}
            hint={t('schedule.pattern.cycleStartHint')}
          />
        </FormCard>
      )}
      <SkipHolidaysField form={form} name="skipHolidays" />
      <TimezoneNote />
    </BulkChangeForm>
  );
}
