import { useEffect } from 'react';
import {
  useController,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { SchemaForm } from './useSchemaForm';

export interface FieldBinding<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  name: FieldPath<Values>;
}

export interface LabelProps {
  label: string;
  hint?: string;
  /** Says so in the label, and lets a picker be cleared. */
  isOptional?: boolean;
}

export type FieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  LabelProps;

/** Binds a control to a form's field. The caller must show `error`. */
export function useField<Values extends FieldValues, Output>({
  form,
  name,
}: FieldBinding<Values, Output>): ControllerRenderProps<Values> & { error: string | undefined } {
  const { control, visibleFieldNames } = form;
  const { field, fieldState } = useController({ control, name });

  useEffect(() => {
    visibleFieldNames.add(name);
    return () => {
      visibleFieldNames.delete(name);
    };
  }, [name, visibleFieldNames]);

  return { ...field, error: fieldState.error?.message };
}
