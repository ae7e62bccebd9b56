import { weekCopyDraftSchema } from '@shiftlark/domain/schemas/roster-drafts';
import { addDays } from '@shiftlark/domain/time/dates';
import {
  DAYS_PER_WEEK,
  extendToWholeWeeks,
  getEnclosingRange,
} from '@shiftlark/domain/time/ranges';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopyWeekMutation } from '../../../api/roster';
import { WeekStepper } from '../../../components/calendar/WeekStepper';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FormCard } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { useField, type FieldProps } from '../../../components/forms/useField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useWeekParam } from '../useWeekParam';
import { BulkChangeForm } from './BulkChangeForm';
import { PeopleField } from './PeopleField';
import { SkipHolidaysField } from './SkipHolidaysField';

/** Holds a week's Monday. */
function WeekField<Values extends FieldValues, Output>({
  label,
  ...binding
}: FieldProps<Values, Output>): ReactNode {
  const { value, onChange, error } = useField(binding);
  return (
    <View role="group" aria-label={label}>
      <FieldFrame label={label} error={error}>
        <WeekStepper monday={value} onChange={onChange} />
      </FieldFrame>
    </View>
  );
}

export function RosterCopyScreen(): ReactNode {
  const { t } = useTranslation();
  const { monday } = useWeekParam();
  const [copyWeek] = useCopyWeekMutation();
  const form = useSchemaForm(weekCopyDraftSchema, {
    memberIds: [],
    sourceWeek: monday,
    firstTargetWeek: addDays(monday, DAYS_PER_WEEK),
    weekCount: 1,
    skipHolidays: false,
  });

  return (
    <BulkChangeForm
      title={t('schedule.copy.title')}
      subtitle={t('schedule.copy.subtitle')}
      form={form}
      sendChange={copyWeek}
      getRange={({ targetWeeks }) => extendToWholeWeeks(getEnclosingRange(targetWeeks))}
    >
      <FormCard>
        <PeopleField form={form} name="memberIds" />
      </FormCard>
      <FormCard>
        <WeekField form={form} name="sourceWeek" label={t('schedule.copy.source')} />
        <WeekField form={form} name="firstTargetWeek" label={t('schedule.copy.target')} />
        <NumberField
          form={form}
          name="weekCount"
          label={t('schedule.copy.weekCount')}
          selectTextOnFocus
        />
      </FormCard>
      <SkipHolidaysField form={form} name="skipHolidays" />
    </BulkChangeForm>
  );
}
