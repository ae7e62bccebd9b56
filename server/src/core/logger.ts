import { DrizzleQueryError } from 'drizzle-orm';
import { Logger as WorkerLogger } from 'graphile-worker';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Logs an allowlist of properties: Drizzle's and pg's errors carry query parameters and rows. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

export function createWorkerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
    else log.debug(message);
  });
}
