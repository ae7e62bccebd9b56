import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';
import type { DateTimeInputProps } from './date-time-input';
import { DateTimeInput } from './DateTimeInput';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

/** Holds a LocalDate or a LocalTime, according to `mode`, or null. */
export function DateTimeField<Values extends FieldValues, Output>({
  form,
  name,
  mode,
  ...labelProps
}: FieldProps<Values, Output> & Pick<DateTimeInputProps, 'mode'>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ form, name });
  const { label, isOptional } = labelProps;
  return (
    <FieldFrame {...labelProps} error={error}>
      <Row gap="sm">
        <Column isFlexible>
          <DateTimeInput
            mode={mode}
            label={label}
            value={value}
            onChange={onChange}
            isInvalid={Boolean(error)}
          />
        </Column>
        {isOptional && value ? (
          <IconButton
            variant="sunken"
            icon="close"
            label={t('common.clearField', { label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
}
