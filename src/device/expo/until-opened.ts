import { delay } from 'es-toolkit/promise';

const OPENING_MS = 500;

/** A share sheet's promise can hang, so this waits only long enough to hear it fail to open. */
export async function untilOpened(sheet: Promise<unknown>): Promise<void> {
  await Promise.race([sheet, delay(OPENING_MS)]);
}
