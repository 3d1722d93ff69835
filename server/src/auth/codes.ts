import { randomInt } from 'node:crypto';

import { Refusal } from '@bakinama/core/api/refusal';
import { CODE_LENGTH } from '@bakinama/core/input/phone';
import { CODE_LIFE_SECONDS, MAX_CODE_TRIES } from '@bakinama/core/limits';
import type { CodeRequestReply } from '@bakinama/core/protocol';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { now, secondsFromNow, type Tx } from '../db/database';
import { signInCodes } from '../db/schema/accounts';
import { describeError } from '../log';
import { EVERYONE, type Limit } from '../rate-limits';
import { alertOperator } from './alerts';

/** Gateways cut a Bengali message at 70 characters and still report success. */
function smsText(code: string): string {
  return `বাকিনামা কোড: ${code}\nকোডটি কাউকে বলবেন না।`;
}

/** A failed call still counts toward the cap, since the gateway may have charged for it. */
async function sendWithinCap(context: Context, phone: string, text: string): Promise<void> {
  const { limits, sms, log } = context;
  await limits.smsCap.take(EVERYONE).catch((error: unknown) => {
    if (error instanceof Refusal) {
      log.warn('The daily SMS cap is reached');
      alertOperator(context, 'capReached');
    }
    throw error;
  });
  await sms.send(phone, text).catch((error: unknown) => {
    log.error(describeError(error), 'The SMS gateway failed');
    alertOperator(context, 'gatewayFailing');
    throw new Refusal('gatewayFailed', 'The code could not be sent. Try again.');
  });
}

/** A code that was not sent costs the number nothing, and leaves its earlier code working. */
export async function sendCode(context: Context, phone: string): Promise<CodeRequestReply> {
  const { db, hash, limits, settings } = context;
  const phoneHash = hash('phone', phone);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  const taken: Limit[] = [];
  try {
    for (const limit of [limits.resend, limits.numberHourly, limits.numberDaily]) {
      await limit.take(phoneHash);
      taken.push(limit);
    }
    await sendWithinCap(context, phone, smsText(code));
  } catch (error) {
    for (const limit of taken) await limit.giveBack(phoneHash);
    throw error;
  }

  const fresh = {
    codeHash: hash('code', phone + code),
    tries: 0,
    expiresAt: secondsFromNow(CODE_LIFE_SECONDS),
  };
  await db
    .insert(signInCodes)
    .values({ phoneHash, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.phoneHash, set: fresh });
  return { expiresInSeconds: CODE_LIFE_SECONDS, retryAfterSeconds: settings.CODE_RESEND_SECONDS };
}

/** Spends a try, and the code if it is right. The row's lock makes parallel guesses take turns. */
export async function redeemCode({ hash }: Context, tx: Tx, phone: string, code: string) {
  const ofNumber = eq(signInCodes.phoneHash, hash('phone', phone));
  const [live] = await tx
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(ofNumber, lt(signInCodes.tries, MAX_CODE_TRIES), gt(signInCodes.expiresAt, now)))
    .returning();
  const isRight = live?.codeHash === hash('code', phone + code);
  if (isRight) await tx.delete(signInCodes).where(ofNumber);
  return isRight;
}
