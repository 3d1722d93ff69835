// The part of harfbuzzjs that receipts use. scripts/generate-harfbuzz.ts writes the module itself.

interface Blob {
  ptr: number;
}

interface Face {
  /** Font units to the em. */
  upem: number;
}

export interface PathCommand {
  type: 'M' | 'L' | 'Q' | 'Z';
  values: number[];
}

interface Font {
  glyphToJson(glyph: number): PathCommand[];
}

interface TextBuffer {
  addText(text: string): void;
  setDirection(direction: 'ltr'): void;
  setScript(script: string): void;
  /** Each glyph with its advance and offset, in font units. */
  json(): { g: number; ax: number; dx: number; dy: number }[];
  destroy(): void;
}

export const harfBuzz: {
  createBlob(bytes: Uint8Array): Blob;
  createFace(blob: Blob, index: number): Face;
  createFont(face: Face): Font;
  createBuffer(): TextBuffer;
  shape(font: Font, buffer: TextBuffer): void;
};
