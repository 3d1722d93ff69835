import { unescape } from 'es-toolkit/string';

function linesOf(cell) {
  return [...cell.matchAll(/<p [^>]*>([^<]*)<\/p>/g)].map(([, line]) => unescape(line)).join('\n');
}

/** A document's HTML as pages of rows of cell texts. */
export function pagesOf(html) {
  return html
    .split('<section>')
    .slice(1)
    .map((page) =>
      page
        .split('<div class="row ')
        .slice(1)
        .map((row) => row.split('<div style="width').slice(1).map(linesOf)),
    );
}

export function rowsOf(html) {
  return pagesOf(html).flat();
}

export function textOf(html) {
  return rowsOf(html).flat().join('\n');
}

export function countSheets(pdfBytes) {
  return pdfBytes.toString('latin1').match(/\/Type \/Page\b/g).length;
}
