// Draws every picture in assets/ from one mark: a stitched ledger with a taka sign.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../dev/node/chromium';
import { dark, light } from '../src/theme/palettes.json';

interface Picture {
  name: string;
  pixels: number;
  /** At 1 the mark nearly fills the picture. */
  scale: number;
  ink: string;
  ground?: string;
  cornerRadius?: number;
}

const PICTURES: Picture[] = [
  { name: 'icon', pixels: 1024, scale: 0.72, ink: light.page, ground: light.brand },
  {
    name: 'favicon',
    pixels: 64,
    scale: 0.8,
    ink: light.page,
    ground: light.brand,
    cornerRadius: 22,
  },
  // Android shows only the middle 61% of an adaptive icon for certain.
  { name: 'adaptive-icon', pixels: 1024, scale: 0.48, ink: light.page },
  { name: 'notification-icon', pixels: 96, scale: 0.95, ink: 'white' },
  { name: 'splash', pixels: 1024, scale: 0.72, ink: light.brand },
  { name: 'splash-dark', pixels: 1024, scale: 0.72, ink: dark.brand },
];

const font = readFileSync(
  require.resolve('@expo-google-fonts/noto-sans-bengali/700Bold/NotoSansBengali_700Bold.ttf'),
  'base64',
);

/** White is ink, and black is cut out. */
const MARK = `
  <path fill="white" d="M-24-46H30a6 6 0 0 1 6 6V20a5 5 0 0 1-3 4.6V34a2.5 2.5 0 0 1 0 5H-24
    a12 12 0 0 1-12-12V-34a12 12 0 0 1 12-12Z" />
  <path d="M-25 25H28V34H-25a4.5 4.5 0 0 1 0-9Z" />
  <path fill="white" stroke="black" stroke-width="3.5" paint-order="stroke" stroke-linejoin="round"
    d="M-19 29H-5V48l-7-4.5-7 4.5Z" />
  <path stroke="black" stroke-width="2.6" stroke-linecap="round" stroke-dasharray="5.6 6.5"
    d="M-24.5-37V17" />
  <text x="7" y="9.5" font-family="Bengali" font-size="55" text-anchor="middle">৳</text>`;

function toHtml({ scale, ink, ground = 'none', cornerRadius = 0 }: Picture) {
  const square = 'x="-50" y="-50" width="100" height="100"';
  return `
    <style>
      @font-face { font-family: Bengali; src: url(data:font/ttf;base64,${font}) }
      svg { position: fixed; inset: 0 }
    </style>
    <svg viewBox="-50 -50 100 100">
      <mask id="mark"><g transform="scale(${scale})">${MARK}</g></mask>
      <rect ${square} rx="${cornerRadius}" fill="${ground}" />
      <rect ${square} fill="${ink}" mask="url(#mark)" />
    </svg>`;
}

async function drawAll() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const picture of PICTURES) {
    const page = await browser.newPage({
      viewport: { width: picture.pixels, height: picture.pixels },
    });
    await page.setContent(toHtml(picture));
    await page.screenshot({ path: `assets/${picture.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
