import { range, sumBy } from 'es-toolkit/math';

const RESET = [0x1b, 0x40];
const CENTRE = [0x1b, 0x61, 1];
/** `GS v 0` at normal density. */
const RASTER = [0x1d, 0x76, 0x30, 0];
const FEED_PAST_TEAR_BAR = [0x1b, 0x64, 4];
/** What the smallest printers can buffer. */
const BAND_ROWS = 64;

function join(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** The ESC/POS job that prints these strips of a picture, one under the other. */
export function printJob(strips: Uint8Array[], width: number): Uint8Array {
  const picture = join(strips);
  const rowBytes = width / 8;
  const bandBytes = rowBytes * BAND_ROWS;
  const bands = range(0, picture.length, bandBytes).flatMap((start) => {
    const band = picture.subarray(start, start + bandBytes);
    return [RASTER, [rowBytes, 0, band.length / rowBytes, 0], band];
  });
  return join([RESET, CENTRE, ...bands, FEED_PAST_TEAR_BAR]);
}
