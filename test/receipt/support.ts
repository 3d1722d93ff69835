import { readFileSync } from 'node:fs';

import { encodeReceipt } from '@/documents/receipt/encode-receipt';

import { decodeEscPos } from '../../dev/devices/escpos-decoder';

function readFont(weight) {
  const path = `@expo-google-fonts/noto-sans-bengali/${weight}/NotoSansBengali_${weight}.ttf`;
  return readFileSync(require.resolve(path), 'base64');
}

export const fonts = { regular: readFont('400Regular'), bold: readFont('700Bold') };

/** What comes out of a printer with the narrowest head for this paper. */
export async function print(receipt, paperWidth = 58) {
  const bytes = await encodeReceipt(receipt, paperWidth, fonts);
  return decodeEscPos(bytes, paperWidth === 58 ? 384 : 512);
}

export function inkBox({ width, dots }) {
  const inked = [...dots.keys()].filter((index) => dots[index]);
  const columns = [...new Set(inked.map((index) => index % width))];
  return {
    left: Math.min(...columns),
    right: Math.max(...columns),
    top: Math.floor(inked[0] / width),
    bottom: Math.floor(inked.at(-1) / width),
  };
}
