import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../components/forms/useField';
import { MemberField } from '../../components/people/MemberField';

/** Chooses among the active managers and admins. */
export function ManagerField<Values extends FieldValues, Output>({
  excludedId,
  ...fieldProps
}: FieldProps<Values, Output> & { nullLabel: string; excludedId?: string }): ReactNode {
  return (
    <MemberField
      {...fieldProps}
      filter={{ minimumRole: 'manager', status: 'active', excludedId }}
    />
  );
}
