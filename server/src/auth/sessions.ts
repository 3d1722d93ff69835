import { randomBytes } from 'node:crypto';

import { unauthorized } from '@bakinama/core/api/refusal';
import type { Tokens } from '@bakinama/core/protocol';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { now, only, secondsFromNow, transaction, type Tx } from '../db/database';
import { accessTokens, sessions } from '../db/schema/accounts';

/** A session ends after this long without a refresh. */
const IDLE_SESSION_SECONDS = 180 * 24 * 60 * 60;

export interface Caller {
  ownerId: string;
  sessionId: string;
}

function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

async function issueAccessToken({ hash, settings }: Context, tx: Tx, sessionId: string) {
  const token = randomToken();
  await tx.insert(accessTokens).values({
    hash: hash('access', token),
    sessionId,
    expiresAt: secondsFromNow(settings.ACCESS_TOKEN_SECONDS),
  });
  return token;
}

function renewal({ hash }: Context, refreshToken: string) {
  return {
    refreshHash: hash('refresh', refreshToken),
    expiresAt: secondsFromNow(IDLE_SESSION_SECONDS),
  };
}

export async function openSession(context: Context, tx: Tx, ownerId: string): Promise<Tokens> {
  const refreshToken = randomToken();
  const values = { ownerId, ...renewal(context, refreshToken) };
  const session = only(await tx.insert(sessions).values(values).returning());
  return { accessToken: await issueAccessToken(context, tx, session.id), refreshToken };
}

/**
 * A token's successor is derived from it, so a repeated or parallel refresh gets the same one, and
 * the token works for as long as the session holds either of the two.
 */
export function refreshSession(context: Context, presented: string): Promise<Tokens> {
  const { db, hash } = context;
  const refreshToken = hash('successor', presented);
  const either = [hash('refresh', presented), hash('refresh', refreshToken)];
  return transaction(db, async (tx) => {
    const [session] = await tx
      .update(sessions)
      .set(renewal(context, refreshToken))
      .where(and(inArray(sessions.refreshHash, either), gt(sessions.expiresAt, now)))
      .returning();
    if (!session) throw unauthorized();
    return { accessToken: await issueAccessToken(context, tx, session.id), refreshToken };
  });
}

export async function closeSession({ db }: Context, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

/** Every request asks the database, so that a sign-out or deletion takes effect at once. */
export function createCallerLookup({ db, hash }: Context) {
  const query = db
    .select({ ownerId: sessions.ownerId, sessionId: sessions.id })
    .from(accessTokens)
    .innerJoin(sessions, eq(sessions.id, accessTokens.sessionId))
    .where(and(eq(accessTokens.hash, sql.placeholder('hash')), gt(accessTokens.expiresAt, now)))
    .prepare('caller');
  return async function callerOf(accessToken: string): Promise<Caller | undefined> {
    const [caller] = await query.execute({ hash: hash('access', accessToken) });
    return caller;
  };
}
