import {
  isSelectedOccurrence,
  listInputOccurrences,
  type ClockTimeInput,
} from '@shiftlark/domain/schemas/clock-time';
import { toInstant } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { DateTimeInput } from '../forms/DateTimeInput';
import { FieldFrame, FieldMessage } from '../forms/FieldFrame';
import { FieldRow } from '../forms/FieldRow';
import { useField, type FieldBinding } from '../forms/useField';
import { Column } from '../layout/Stack';
import { OptionRow } from '../overlays/OptionRow';
import { TimezoneNote } from '../TimezoneNote';

/** Holds a `ClockTimeInput`. For a time that daylight saving repeats, it asks which one is meant. */
export function ClockTimeField<Values extends FieldValues, Output>({
  hint,
  ...binding
}: FieldBinding<Values, Output> & { hint: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const { value, onChange, error } = useField(binding);
  const input: ClockTimeInput = value;
  const occurrences = listInputOccurrences(input, timezone);
  const question = t('team.form.occurrence.question', { time: input.time });

  return (
    <Column gap="sm">
      <FieldRow>
        {(['date', 'time'] as const).map((mode) => (
          <FieldFrame key={mode} label={t(`team.form.${mode}`)}>
            <DateTimeInput
              mode={mode}
              label={t(`team.form.${mode}`)}
              value={input[mode]}
              onChange={(part) => onChange({ ...input, [mode]: part })}
              isInvalid={Boolean(error)}
            />
          </FieldFrame>
        ))}
      </FieldRow>
      <FieldMessage error={error} hint={hint} />
      {occurrences.length > 1 && (
        <FieldFrame label={question}>
          <Column gap="sm" role="radiogroup" aria-label={question}>
            {occurrences.map((occurrence, index) => {
              const ordinal = index === 0 ? 'first' : 'second';
              return (
                <OptionRow
                  key={ordinal}
                  label={t(`team.form.occurrence.${ordinal}`, { time: input.time })}
                  hint={t(`team.form.occurrence.${ordinal}Hint`)}
                  isSelected={isSelectedOccurrence(input, occurrence)}
                  onPress={() => onChange({ ...input, instant: toInstant(occurrence) })}
                />
              );
            })}
          </Column>
        </FieldFrame>
      )}
      <TimezoneNote />
    </Column>
  );
}
