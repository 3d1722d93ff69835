import { asc, eq, inArray, sql } from 'drizzle-orm';

import type { AccountApi } from '@/api/account-api';
import type { Clock } from '@/api/clock';
import { ApiError, failedWith, refusalOf } from '@/api/errors';
import { photos, type Photo } from '@/data/schema/local';
import { setPhotoState } from '@/data/store/photo-state';
import type { Db, Store } from '@/data/store/store';
import type { Devices } from '@/device/devices';

import { createRunner, type Runner } from './runner';
import type { Photos } from './types';

const URL_PREFIX = '/media/';
const REFUSING_STATUSES = [400, 413, 415];

interface PhotoSyncParts {
  store: Store;
  api: AccountApi;
  clock: Clock;
  devices: Pick<Devices, 'crypto' | 'photoFiles'>;
  folder: string;
  whenRowsAreIdle(): Promise<void>;
}

/** The one that has failed least, so that a bad photo holds up no other. */
function readNextUpload(db: Db) {
  return db
    .select()
    .from(photos)
    .where(inArray(photos.state, ['unsent', 'unsure']))
    .orderBy(asc(photos.tries))
    .limit(1)
    .get();
}

/** Moves photos one at a time, and starts none while rows are syncing. */
export function createPhotoSync(parts: PhotoSyncParts): { photos: Photos; runner: Runner } {
  const { store, api, clock, folder, whenRowsAreIdle } = parts;
  const { crypto, photoFiles } = parts.devices;
  /** The photos that a screen asked for, each with the callers that await its next attempt. */
  const wanted = new Map<string, (() => void)[]>();

  const nameOf = (url: string) => url.slice(URL_PREFIX.length);
  const urlOf = async (bytes: Uint8Array) => URL_PREFIX + (await crypto.sha256(bytes));

  /** Null if the file is gone or damaged, so that there is nothing left to send. */
  async function send({ url, state }: Photo): Promise<Photo['state'] | null> {
    if (state === 'unsure' && (await api.hasPhoto(url))) return 'backedUp';
    const bytes = await photoFiles.read(folder, nameOf(url));
    if (!bytes || (await urlOf(bytes)) !== url) return null;
    try {
      await api.uploadPhoto(bytes);
      return 'backedUp';
    } catch (error) {
      if (REFUSING_STATUSES.includes(refusalOf(error)?.status ?? 0)) return 'refused';
      throw error;
    }
  }

  async function upload(photo: Photo) {
    const isThis = eq(photos.url, photo.url);
    await store.transact(async (tx) => {
      await tx
        .update(photos)
        .set({ tries: sql`${photos.tries} + 1` })
        .where(isThis);
    });
    const state = await send(photo);
    await store.transact(async (tx) => {
      if (state) return setPhotoState(tx, photo.url, state);
      await tx.delete(photos).where(isThis);
      tx.touch('Photo');
    });
  }

  async function download(url: string) {
    const bytes = await api.downloadPhoto(url);
    if ((await urlOf(bytes)) !== url) throw new ApiError('offline');
    await photoFiles.write(folder, nameOf(url), bytes);
    await store.transact((tx) => setPhotoState(tx, url, 'backedUp'));
    answer(url);
    wanted.delete(url);
  }

  function answer(url: string) {
    for (const resolve of wanted.get(url)?.splice(0) ?? []) resolve();
  }

  /** Downloads go first, because a screen waits for them. */
  async function transferAll() {
    const failed = new Map<string, unknown>();
    for (;;) {
      await whenRowsAreIdle();
      const url = [...wanted.keys()].findLast((each) => !failed.has(each));
      if (url) {
        await download(url).catch((error: unknown) => {
          if (failedWith(error, 'offline', 'needsSignIn')) throw error;
          failed.set(url, error);
          answer(url);
        });
        continue;
      }
      const photo = await store.read(readNextUpload);
      if (!photo) break;
      await upload(photo);
    }
    // A 404 is retried too: the phone that took the photo may not have sent it yet.
    const [error] = failed.values();
    if (error) throw error;
  }

  const runner = createRunner(clock, transferAll);

  return {
    runner,
    photos: {
      async keep(bytes) {
        const url = await urlOf(bytes);
        await photoFiles.write(folder, nameOf(url), bytes);
        return url;
      },
      async uriOf(url) {
        const uri = await photoFiles.uri(folder, nameOf(url));
        if (uri) return uri;
        const attempted = new Promise<void>((resolve) => {
          wanted.set(url, [...(wanted.get(url) ?? []), resolve]);
        });
        await Promise.race([attempted, runner.request()]);
        return photoFiles.uri(folder, nameOf(url));
      },
    },
  };
}
