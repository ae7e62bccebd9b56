import { translateError } from '@shiftlark/domain/messages/catalog';
import { validateInput } from '@shiftlark/domain/schemas/issues';
import { useState } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getCurrentLanguage } from '../../i18n/i18n';

export interface SchemaForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /** The fields on screen. An error on any other field is shown in the form's banner. */
  visibleFieldNames: Set<string>;
  /** Awaited before validation, for a field's unfinished work. Any that resolves false stops the submit. */
  submitGuards: Set<() => Promise<boolean>>;
}

/** A form that validates with a route's schema, and so shows the errors that the server would. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output>,
  defaultValues: Values,
): SchemaForm<Values, Output> {
  const [visibleFieldNames] = useState(() => new Set<string>());
  const [submitGuards] = useState(() => new Set<() => Promise<boolean>>());
  const form = useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values) {
      const result = validateInput(schema, values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const [name, detail] of Object.entries(result.fieldErrors)) {
        set(errors, name, {
          type: detail.code,
          message: translateError(detail, getCurrentLanguage()),
        });
      }
      return { values: {}, errors };
    },
  });
  return { ...form, visibleFieldNames, submitGuards };
}
