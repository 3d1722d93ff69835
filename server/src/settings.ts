import { join } from 'node:path';

import { config } from 'dotenv';
import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

function wholeNumber(min: number, max = 1_000_000_000) {
  return z.coerce.number().int().min(min).max(max);
}

export const serverSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: wholeNumber(1).default(10),
  AUTH_SECRET: z.string().min(32, 'must be at least 32 characters long'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4000),
  TRUST_PROXY_HOPS: wholeNumber(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ACCESS_TOKEN_SECONDS: wholeNumber(1).default(3600),
  CODE_RESEND_SECONDS: wholeNumber(0).default(30),
  CODES_PER_NUMBER_HOURLY: wholeNumber(1).default(6),
  CODES_PER_NUMBER_DAILY: wholeNumber(1).default(15),
  AUTH_CALLS_PER_ADDRESS_HOURLY: wholeNumber(1).default(600),
  SYNC_CALLS_PER_ACCOUNT_MINUTE: wholeNumber(1).default(60_000),
  SMS_DAILY_CAP: wholeNumber(1).default(5000),
});

export type Settings = z.infer<typeof serverSettings>;

/** The process's variables, over those of the `.env` file in the repository's root. */
export function readEnvironment(): Environment {
  const file = config({ path: join(__dirname, '../../.env'), processEnv: {}, quiet: true });
  return { ...file.parsed, ...process.env };
}

/** Throws an error with a line for each bad setting, which names it and never shows its value. */
export function readSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = pickBy(environment, Boolean);
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new Error(lines.join('\n'));
}
