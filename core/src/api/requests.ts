import { z } from 'zod';

import { codeInput, mobileInput } from '../input/phone';
import { DEFAULT_PULL_ROWS, MAX_PULL_ROWS } from '../limits';
import { Refusal, unauthorized, wrongCode } from './refusal';

function reader<T>(schema: z.ZodType<T>, refusal: () => Refusal) {
  return function read(input: unknown): T {
    const result = schema.safeParse(input);
    if (!result.success) throw refusal();
    return result.data;
  };
}

export const readCodeRequest = reader(
  z.object({ phone: mobileInput }),
  () => new Refusal('notMobile', '`phone` must be a Bangladeshi mobile number.'),
);

const readCredentials = reader(z.object({ phone: mobileInput, code: codeInput }), wrongCode);

const readDevice = reader(
  z.object({ deviceId: z.string().nullish() }),
  () => new Refusal('badRequest', '`deviceId` must be a string.'),
);

export function readSignIn(body: unknown) {
  return { ...readCredentials(body), ...readDevice(body) };
}

export const readRefresh = reader(z.object({ refreshToken: z.string() }), unauthorized);

const digits = z.string().regex(/^\d+$/).transform(Number);

export const readPullQuery = reader(
  z.object({
    since: digits.pipe(z.int()).default(0),
    limit: digits
      .transform((limit) => Math.min(limit, MAX_PULL_ROWS))
      .pipe(z.int().min(1))
      .default(DEFAULT_PULL_ROWS),
  }),
  () => new Refusal('badRequest', '`since` must be a whole number, and `limit` one above zero.'),
);

export type SignInRequest = ReturnType<typeof readSignIn>;
export type PullQuery = ReturnType<typeof readPullQuery>;

const SIGNATURE_BYTES = 12;
const signatures = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n\x1a\n/,
  'image/webp': /^RIFF[^]{4}WEBP/,
};

/** A photo's media type, by its own bytes and not by what its sender claims. */
export function readImageType(bytes: Uint8Array): string {
  const head = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  const match = Object.entries(signatures).find(([, signature]) => signature.test(head));
  if (!match) throw new Refusal('notAnImage', 'The body must be a JPEG, PNG or WebP image.');
  return match[0];
}
