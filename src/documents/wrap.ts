import { letterClusters } from '@bakinama/core/text';

export function words(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Breaks between words, and only a word that is too long for any line between letter clusters. */
export function wrap(text: string, fits: (line: string) => boolean): string[] {
  return text.split('\n').flatMap((paragraph) => {
    const lines: string[] = [];
    let line = '';

    function add(piece: string, gap: string) {
      if (line === '') line = piece;
      else if (fits(line + gap + piece)) line += gap + piece;
      else {
        lines.push(line);
        line = piece;
      }
    }

    for (const word of words(paragraph)) {
      const pieces = fits(word) ? [word] : letterClusters(word);
      pieces.forEach((piece, index) => add(piece, index === 0 ? ' ' : ''));
    }
    return [...lines, line];
  });
}
