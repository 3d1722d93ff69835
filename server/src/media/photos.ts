import { notFound } from '@bakinama/core/api/refusal';
import { readImageType } from '@bakinama/core/api/requests';
import { and, eq } from 'drizzle-orm';

import { withAccountLock } from '../account/accounts';
import type { Database } from '../db/database';
import { photos } from '../db/schema/accounts';
import { sha256 } from '../hashes';

/** Returns the hash that names the photo. */
export async function storePhoto(db: Database, ownerId: string, bytes: Buffer): Promise<string> {
  const photo = { ownerId, contentType: readImageType(bytes), sha256: sha256(bytes), bytes };
  await withAccountLock(db, ownerId, (tx) => tx.insert(photos).values(photo).onConflictDoNothing());
  return photo.sha256;
}

export async function loadPhoto(db: Database, ownerId: string, hash: string) {
  const [photo] = await db
    .select()
    .from(photos)
    .where(and(eq(photos.ownerId, ownerId), eq(photos.sha256, hash)));
  if (!photo) throw notFound();
  return photo;
}
