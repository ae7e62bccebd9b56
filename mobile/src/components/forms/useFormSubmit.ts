import { useEffect, useRef, useState } from 'react';
import type { FieldErrors, FieldPath, FieldValues } from 'react-hook-form';
import { toFailure, type Failure } from '../../services/failure';
import type { SchemaForm } from './useSchemaForm';

export interface SubmitProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  /** Receives the schema's output. Let it reject, by calling `unwrap` on the mutation. */
  onSubmit: (values: Output) => Promise<unknown>;
}

interface FormSubmit {
  submitForm: () => Promise<void>;
  /** Unlike the form's `isSubmitting`, this includes the wait for its `submitGuards`. */
  isBusy: boolean;
  /** The last attempt's failure, unless it is shown under its fields. */
  failure: Failure | undefined;
}

/** Flattens react-hook-form's nested errors to `[dotted path, message]` entries. */
function listErrorMessages(errors: object, prefix = ''): [string, string][] {
  return Object.entries(errors).flatMap(([name, error]): [string, string][] =>
    typeof error.message === 'string'
      ? [[prefix + name, error.message]]
      : listErrorMessages(error, `${prefix}${name}.`),
  );
}

/** Submits `form`, keeping its input and showing each error under its field where there is one. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  onSubmit: SubmitProps<Values, Output>['onSubmit'],
): FormSubmit {
  const [failure, setFailure] = useState<Failure>();
  // A second tap or Enter can arrive before the button has rendered as busy.
  const isSubmittingRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const findHiddenError = (entries: [string, string][]): [string, string] | undefined =>
    entries.find(([name]) => !form.visibleFieldNames.has(name));

  function showServerFailure(serverFailure: Failure): void {
    const entries = Object.entries(serverFailure.fields ?? {});
    if (entries.length === 0 || findHiddenError(entries)) setFailure(serverFailure);
    for (const [name, message] of entries)
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
  }

  function showHiddenError(errors: FieldErrors<Values>): void {
    const [, message] = findHiddenError(listErrorMessages(errors)) ?? [];
    if (message) setFailure({ code: 'validation_failed', status: 422, message });
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsBusy(true);
    setFailure(undefined);
    try {
      const guardResults = await Promise.all([...form.submitGuards].map((runGuard) => runGuard()));
      // The form can be discarded while a guard waits.
      if (isMountedRef.current && guardResults.every(Boolean))
        await form.handleSubmit((values) => onSubmit(values), showHiddenError)();
    } catch (error) {
      showServerFailure(toFailure(error));
    }
    isSubmittingRef.current = false;
    setIsBusy(false);
  }

  return { submitForm, isBusy, failure };
}
