export interface Point {
  x: number;
  y: number;
}

export type Polygon = Point[];

const SCANS_PER_ROW = 4;
/** The share of a dot that must be covered. Under a half, so that thin strokes do not break. */
const INK_THRESHOLD = 0.42;

/** Where the polygons' edges cross each scan line, and whether they go down or up there. */
function findCrossings(polygons: Polygon[], height: number) {
  const scans = Array.from({ length: height * SCANS_PER_ROW }, (): [number, number][] => []);
  for (const polygon of polygons) {
    polygon.forEach((from, index) => {
      const to = polygon[(index + 1) % polygon.length] ?? from;
      const first = Math.ceil(Math.min(from.y, to.y) * SCANS_PER_ROW - 0.5);
      const end = Math.ceil(Math.max(from.y, to.y) * SCANS_PER_ROW - 0.5);
      for (let scan = first; scan < end; scan++) {
        const share = ((scan + 0.5) / SCANS_PER_ROW - from.y) / (to.y - from.y);
        scans[scan]?.push([from.x + share * (to.x - from.x), Math.sign(to.y - from.y)]);
      }
    });
  }
  return scans;
}

/**
 * Fills by the non-zero rule, so that overlapping glyphs stay black. Returns rows of `width / 8`
 * bytes whose top bit is leftmost.
 */
export function fill(polygons: Polygon[], width: number, height: number): Uint8Array {
  const covered = new Float32Array(width * height);
  const bytes = new Uint8Array((width * height) / 8);

  function cover(row: number, from: number, to: number) {
    for (let x = Math.max(0, Math.floor(from)); x < Math.min(width, to); x++) {
      const dot = row * width + x;
      const share = (covered[dot] ?? 0) + (Math.min(x + 1, to) - Math.max(x, from)) / SCANS_PER_ROW;
      covered[dot] = share;
      if (share >= INK_THRESHOLD) bytes[dot >> 3] = (bytes[dot >> 3] ?? 0) | (0x80 >> (dot & 7));
    }
  }

  findCrossings(polygons, height).forEach((crossings, scan) => {
    let winding = 0;
    let start = 0;
    for (const [x, direction] of crossings.sort((a, b) => a[0] - b[0])) {
      if (winding === 0) start = x;
      winding += direction;
      if (winding === 0) cover(Math.floor(scan / SCANS_PER_ROW), start, x);
    }
  });
  return bytes;
}
