import type { z } from 'zod';
import { isErrorCode, type ErrorDetail } from '../messages/catalog';

function describeIssue(issue: z.core.$ZodIssue): ErrorDetail {
  if (isErrorCode(issue.message)) {
    return { code: issue.message, params: issue.code === 'custom' ? issue.params : undefined };
  }
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string' || issue.origin === 'array'
        ? { code: 'required' }
        : { code: 'number_too_small', params: { minimum: Number(issue.minimum) } };
    case 'too_big': {
      const params = { maximum: Number(issue.maximum) };
      if (issue.origin === 'string') return { code: 'text_too_long', params };
      return { code: issue.origin === 'array' ? 'too_many_items' : 'number_too_large', params };
    }
    default:
      return {
        code: issue.input === undefined || issue.input === null ? 'required' : 'invalid_value',
      };
  }
}

/** The first error of each invalid field, keyed by its dotted path. */
export type FieldErrors = Record<string, ErrorDetail>;

export type ValidationResult<Data> =
  { success: true; data: Data } | { success: false; fieldErrors: FieldErrors };

/** Validates `input` for both forms and routes, so that they report the same errors. */
export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): ValidationResult<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result;
  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.') || 'root'] ??= describeIssue(issue);
  }
  return { success: false, fieldErrors };
}
