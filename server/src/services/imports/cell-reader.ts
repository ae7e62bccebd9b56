import type { ImportField } from '@shiftlark/domain/imports/fields';
import type { ErrorCode } from '@shiftlark/domain/messages/catalog';
import type { MessageParams } from '@shiftlark/domain/messages/translator';
import { validateInput } from '@shiftlark/domain/schemas/issues';
import type { z } from 'zod';
import type { CellError } from './report';
import type { ImportRecord } from './table';

/** What a failed formula leaves in a cell, in any language: #N/A, #N/D, #REF!, #¿NOMBRE?. */
const FORMULA_ERROR_PATTERN = /^#(N\/[AD]|\S+[!?])$/i;

/** Reads the cells of one record. A method that fails appends to `errors` and returns undefined. */
export class CellReader {
  constructor(
    readonly record: ImportRecord,
    private readonly errors: CellError[],
  ) {}

  addError(field: ImportField, code: ErrorCode, params?: MessageParams): undefined {
    this.errors.push({ record: this.record, field, code, params });
  }

  parseCell<Value>(
    field: ImportField,
    parseText: (text: string) => Value | undefined,
    errorCode: ErrorCode,
  ): Value | undefined {
    const text = this.record.cells[field] ?? '';
    return parseText(text) ?? this.addError(field, text ? errorCode : 'import_value_missing');
  }

  validateValue<Value>(
    field: ImportField,
    schema: z.ZodType<Value>,
    text: string,
  ): Value | undefined {
    if (!text) return this.addError(field, 'import_value_missing');
    if (FORMULA_ERROR_PATTERN.test(text)) return this.addError(field, 'import_formula_error');
    const result = validateInput(schema, text);
    if (result.success) return result.data;
    for (const { code, params } of Object.values(result.fieldErrors))
      this.addError(field, code, params);
    return undefined;
  }
}
