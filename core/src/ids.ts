import { v5, v7 } from 'uuid';

/** Returns a maker of UUIDs that sort in the order in which it made them. */
export function createIdMaker(now: () => number, randomBytes: (count: number) => Uint8Array) {
  let msecs = 0;
  let seq = 0;
  return function newId(): string {
    msecs = Math.max(msecs, now());
    seq += 1;
    return v7({ msecs, seq, random: randomBytes(16) });
  };
}

/** The id that every phone gives to the row made from `sourceId` for this purpose. */
export function derivedId(sourceId: string, purpose: string): string {
  return v5(`bakinama:${purpose}:${sourceId}`, v5.URL);
}
