import { memoize } from '@shiftlark/domain/memoize';
import { validateInput } from '@shiftlark/domain/schemas/issues';
import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../core/errors';

/** Compiled on first use, so that start-up does not pay for every route. */
const getCompiledSchema = memoize((schema: z.ZodType) => z.compile(schema));

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const result = validateInput(getCompiledSchema(schema), input);
    if (result.success) return { value: result.data };
    return { error: new ApiError(422, 'validation_failed', undefined, result.fieldErrors) };
  };

/**
 * Checks a response and drops the fields that its schema does not name. It parses instead of
 * encoding, because zod compiles only that direction, so a response schema must not transform.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  (response) =>
    JSON.stringify(getCompiledSchema(schema).parse(response));
