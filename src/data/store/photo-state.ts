import { photos, type Photo } from '../schema/local';
import type { Tx } from './store';

export async function setPhotoState(tx: Tx, url: string, state: Photo['state']): Promise<void> {
  await tx
    .insert(photos)
    .values({ url, state })
    .onConflictDoUpdate({ target: photos.url, set: { state, tries: 0 } });
  tx.touch('Photo');
}
