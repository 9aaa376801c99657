import { type DestinationStream, type Logger, pino } from 'pino';

/**
 * Keeps an error's type, code, stack frames and cause. Its message and other properties are dropped,
 * because PostgreSQL and SMTP errors quote row values and recipient addresses.
 */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
