import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PresetTextField } from '../forms/PresetTextField';
import type { FieldBinding } from '../forms/useField';

const REASONS_BY_PROBLEM = {
  missingClock: ['forgot', 'phone', 'offSite'],
  wrongClock: ['mistake', 'wrongTime'],
} as const;

export function ClockReasonField<Values extends FieldValues, Output>({
  problem,
  ...binding
}: FieldBinding<Values, Output> & { problem: keyof typeof REASONS_BY_PROBLEM }): ReactNode {
  const { t } = useTranslation();
  return (
    <PresetTextField
      {...binding}
      label={t('common.reason')}
      placeholder={t('team.form.reasonPlaceholder')}
      presets={REASONS_BY_PROBLEM[problem].map((reason) => t(`team.form.reasons.${reason}`))}
    />
  );
}
