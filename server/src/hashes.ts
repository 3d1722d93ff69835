import { createHash, createHmac } from 'node:crypto';

type Purpose = 'phone' | 'address' | 'code' | 'access' | 'refresh' | 'successor';

/** A keyed hash, so that a copy of the database is no help in guessing a code or a token. */
export type KeyedHash = (purpose: Purpose, value: string) => string;

export function createKeyedHash(secret: string): KeyedHash {
  return (purpose, value) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}

export function sha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}
