import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useMemberName } from '../../hooks/useMemberName';
import { FieldFrame } from '../forms/FieldFrame';
import { PickerBox } from '../forms/PickerBox';
import { useField, type FieldProps } from '../forms/useField';
import { MemberSheet, type MemberChoices } from './MemberSheet';

/** Holds a member's id, or null. */
export function MemberField<Values extends FieldValues, Output>({
  form,
  name,
  filter,
  nullLabel,
  ...labelProps
}: FieldProps<Values, Output> & MemberChoices): ReactNode {
  const { value, onChange, error } = useField({ form, name });
  const [isOpen, setIsOpen] = useState(false);
  const memberName = useMemberName(value);
  return (
    <FieldFrame {...labelProps} error={error}>
      <PickerBox
        label={labelProps.label}
        text={memberName ?? nullLabel}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemberSheet
          title={labelProps.label}
          memberId={value}
          filter={filter}
          nullLabel={nullLabel}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
