import type { Fonts } from '@/device/devices';

import { drawLine } from './draw-line';
import { printJob } from './escpos';
import type { PaperWidth, Receipt } from './receipt';
import { loadTypeface } from './typeface';

/** An 80 mm head has 576 or 512 dots. The smaller loses no digit of an amount on either. */
const DOTS: Record<PaperWidth, number> = { 58: 384, 80: 512 };

/** The bytes that print a receipt. They are a picture, because printers have no Bengali letters. */
export async function encodeReceipt(
  receipt: Receipt,
  paperWidth: PaperWidth,
  fonts: Fonts,
): Promise<Uint8Array> {
  const paper = {
    width: DOTS[paperWidth],
    regular: await loadTypeface(fonts.regular),
    bold: await loadTypeface(fonts.bold),
  };
  const strips = receipt.flatMap((line) => drawLine(line, paper));
  return printJob(strips, paper.width);
}
