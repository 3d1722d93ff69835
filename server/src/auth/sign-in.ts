import { randomUUID } from 'node:crypto';

import { invoiceMarkAfter } from '@bakinama/core/api/invoice-mark';
import { wrongCode } from '@bakinama/core/api/refusal';
import type { SignInRequest } from '@bakinama/core/api/requests';
import type { SignInReply } from '@bakinama/core/protocol';
import { eq } from 'drizzle-orm';

import { enterAccount } from '../account/accounts';
import type { Context } from '../context';
import { transaction, type Tx } from '../db/database';
import { installs } from '../db/schema/accounts';
import { sha256 } from '../hashes';
import { redeemCode } from './codes';
import { openSession } from './sessions';

/** Needs the account's lock, so that two new installs never get the same mark. */
async function invoiceMarkOf(tx: Tx, ownerId: string, deviceId: string): Promise<string> {
  const deviceHash = sha256(deviceId);
  const earlier = await tx.select().from(installs).where(eq(installs.ownerId, ownerId));
  const known = earlier.find((install) => install.deviceHash === deviceHash);
  if (known) return known.invoiceMark;

  const invoiceMark = invoiceMarkAfter(earlier.length);
  await tx.insert(installs).values({ ownerId, deviceHash, invoiceMark });
  return invoiceMark;
}

export async function signIn(context: Context, request: SignInRequest): Promise<SignInReply> {
  const reply = await transaction(context.db, async (tx) => {
    // A wrong code returns, not throws, so that the spent try is committed.
    if (!(await redeemCode(context, tx, request.phone, request.code))) return undefined;
    const user = await enterAccount(tx, request.phone);
    const invoiceMark = await invoiceMarkOf(tx, user.id, request.deviceId || randomUUID());
    return { ...(await openSession(context, tx, user.id)), user, invoiceMark };
  });
  if (!reply) throw wrongCode();
  return reply;
}
