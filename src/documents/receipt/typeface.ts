import { toByteArray } from 'base64-js';
import { memoize } from 'es-toolkit/function';

import type { Point, Polygon } from './fill';
import type { PathCommand } from './harfbuzz.generated';

/** In ems from the start of the baseline, with y pointing down. */
interface ShapedText {
  width: number;
  glyphs: (Point & { outline: Polygon[] })[];
}

export type Typeface = (text: string) => ShapedText;

/** Where a curve is cut into straight lines. At a receipt's sizes each is about a dot long. */
const CURVE_STEPS = [0.25, 0.5, 0.75, 1];

function toPolygons(path: PathCommand[], unitsPerEm: number): Polygon[] {
  const polygons: Polygon[] = [];
  let polygon: Polygon = [];
  let pen = { x: 0, y: 0 };

  function lineTo(x: number, y: number) {
    pen = { x, y };
    polygon.push({ x: x / unitsPerEm, y: -y / unitsPerEm });
  }

  for (const { type, values } of path) {
    const [x = 0, y = 0, endX = 0, endY = 0] = values;
    if (type === 'Z') {
      polygons.push(polygon);
      polygon = [];
    } else if (type === 'Q') {
      const start = pen;
      for (const t of CURVE_STEPS)
        lineTo(onCurve(start.x, x, endX, t), onCurve(start.y, y, endY, t));
    } else {
      lineTo(x, y);
    }
  }
  return polygons;
}

function onCurve(start: number, control: number, end: number, t: number) {
  return (1 - t) ** 2 * start + 2 * t * (1 - t) * control + t ** 2 * end;
}

/** Loads HarfBuzz on first use. A font stays in its small heap, so each is loaded only once. */
export const loadTypeface = memoize(async (base64TrueType: string): Promise<Typeface> => {
  const { harfBuzz } = await import('./harfbuzz.generated');
  const face = harfBuzz.createFace(harfBuzz.createBlob(toByteArray(base64TrueType)), 0);
  const font = harfBuzz.createFont(face);
  const outlineOf = memoize((glyph: number) => toPolygons(font.glyphToJson(glyph), face.upem));

  return function shape(text) {
    const buffer = harfBuzz.createBuffer();
    buffer.addText(text);
    buffer.setDirection('ltr');
    // Bengali rules leave Latin alone, whereas a guess from a leading Latin letter unjoins Bengali.
    buffer.setScript('Beng');
    harfBuzz.shape(font, buffer);

    const shaped: ShapedText = { width: 0, glyphs: [] };
    for (const { g, ax, dx, dy } of buffer.json()) {
      const x = shaped.width + dx / face.upem;
      shaped.glyphs.push({ x, y: -dy / face.upem, outline: outlineOf(g) });
      shaped.width += ax / face.upem;
    }
    buffer.destroy();
    return shaped;
  };
});
