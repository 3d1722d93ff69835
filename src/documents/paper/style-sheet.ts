import type { Fonts } from '@/device/devices';
import palettes from '@/theme/palettes.json';

import { textStyles, tones } from './content';
import type { Html } from './html';
import { CONTENT_WIDTH } from './row';

const colors = palettes.light;

/** A4 is 793.7 by 1122.5 pixels. A sheet stays short of it, so rounding never adds a blank one. */
const SHEET = { width: 793, height: 1096, top: 36 };
const MARGIN = (SHEET.width - CONTENT_WIDTH) / 2;

function fontFace(weight: number, base64: string) {
  return `@font-face {
    font-family: Paper; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64});
  }`;
}

const typeRules = Object.entries(textStyles).map(
  ([name, { size, height, isBold }]) => `.${name} {
    height: ${height}px; font: ${isBold ? 700 : 400} ${size}px/${height}px Paper, sans-serif;
  }`,
);

const rules = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
  section {
    position: relative; overflow: hidden;
    width: ${SHEET.width}px; height: ${SHEET.height}px; padding: ${SHEET.top}px ${MARGIN}px 0;
    white-space: nowrap; text-rendering: geometricPrecision;
  }
  section + section { page-break-before: always; }
  footer {
    position: absolute; right: ${MARGIN}px; bottom: 8px; left: ${MARGIN}px;
    font: 11px/18px Paper, sans-serif; color: ${colors.muted};
  }
  footer, .row { display: flex; justify-content: space-between; }
  .ruled, .total { border-bottom: 1px solid ${colors.line}; }
  .total, .card { background: ${colors.page}; }
  .head { background: ${colors.sand}; border-radius: 6px 6px 0 0; }
  .card { border: 1px solid ${colors.line}; border-radius: 12px; }
  .letterhead { border-bottom: 2px solid ${colors.brand}; }
  .bar { height: 10px; margin-top: 4px; border-radius: 6px; background: ${colors.sand}; }
  .bar i { display: block; height: 100%; border-radius: inherit; background: currentColor; }
  ${typeRules.join('\n')}
  ${tones.map((tone) => `.${tone} { color: ${colors[tone]}; }`).join('\n')}
`;

export function styleSheet({ regular, bold }: Fonts): Html {
  return { markup: `<style>${fontFace(400, regular)}${fontFace(700, bold)}${rules}</style>` };
}
