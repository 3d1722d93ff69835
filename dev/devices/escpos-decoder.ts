/** One byte a dot, row by row. 1 is black. */
export interface Printout {
  width: number;
  height: number;
  dots: Uint8Array;
}

const RESET = [0x1b, 0x40];
const CENTRE = [0x1b, 0x61, 0x01];
const RASTER = [0x1d, 0x76, 0x30, 0x00];
const FEED_LINES = [0x1b, 0x64];
const MAX_BAND_ROWS = 128;

/** Reads ESC/POS as a cheap printer does, and throws wherever that would print garbage. */
export function decodeEscPos(bytes: Uint8Array, headDots: number): Printout {
  let offset = 0;

  function take(count: number) {
    if (offset + count > bytes.length) throw new Error('The job ends inside a command');
    return bytes.subarray(offset, (offset += count));
  }

  function takeCommand(command: number[]) {
    const found = command.every((byte, index) => bytes[offset + index] === byte);
    if (found) take(command.length);
    return found;
  }

  function takeNumber() {
    const [low = 0, high = 0] = take(2);
    return low + high * 256;
  }

  if (!takeCommand(RESET)) throw new Error('The job does not reset the printer');
  takeCommand(CENTRE);
  const dots: number[] = [];
  let width = 0;
  while (takeCommand(RASTER)) {
    const bandWidth = takeNumber() * 8;
    const rows = takeNumber();
    if (bandWidth > headDots) throw new Error(`${bandWidth} dots do not fit on ${headDots}`);
    if (width > 0 && bandWidth !== width) throw new Error('The bands differ in width');
    if (rows < 1 || rows > MAX_BAND_ROWS) throw new Error(`The buffer cannot take ${rows} rows`);
    width = bandWidth;
    for (const byte of take((width / 8) * rows)) {
      for (let bit = 7; bit >= 0; bit--) dots.push((byte >> bit) & 1);
    }
  }
  if (width === 0) throw new Error('The job holds no picture');
  if (!takeCommand(FEED_LINES)) throw new Error(`Expected a paper feed at byte ${offset}`);
  take(1);
  if (offset < bytes.length) throw new Error(`Unknown command at byte ${offset}`);
  return { width, height: dots.length / width, dots: Uint8Array.from(dots) };
}
