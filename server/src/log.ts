import { pino, type Logger } from 'pino';

export type Log = Logger;

export function createLog(level: string): Log {
  return pino({ level, formatters: { level: (label) => ({ level: label }) } });
}

interface ErrorFacts {
  errorType: string;
  errorCode?: string;
  frames?: string[];
  cause?: ErrorFacts;
}

/**
 * What may be logged of an error. Its message may not: the database's quote their parameters, and
 * the network's quote addresses that hold keys.
 */
export function describeError(error: unknown): ErrorFacts {
  const { constructor, code, message, stack = '', cause }: NodeJS.ErrnoException = Object(error);
  return {
    errorType: constructor.name,
    errorCode: code,
    frames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: cause ? describeError(cause) : undefined,
  };
}
