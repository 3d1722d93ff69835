import { letterClusters, tidy } from '@bakinama/core/text';
import { compact } from 'es-toolkit/array';

import type { Paper } from './pager';

/** A file name holds 255 bytes with its ending, and a Bengali letter takes three. */
const MAX_LENGTH = 83;
const SEPARATOR = ' - ';

/** What a file system, an address or a mail program would read as something other than text. */
const NOT_IN_NAMES = /(?:[\p{Cc}\s/\\:*?"<>|#%]|\.\.+)+/gu;

function cleaned(part: string): string {
  return tidy(part).replace(NOT_IN_NAMES, ' ').trim();
}

function shortened(text: string, length: number): string {
  let kept = '';
  for (const cluster of letterClusters(text)) {
    if (kept.length + cluster.length > length) break;
    kept += cluster;
  }
  return kept.trim();
}

/** "Statement - Rahim Store - January 2027.pdf". A long subject gives way to the other parts. */
export function fileNameOf({ name }: Paper): string {
  const title = cleaned(name.title);
  const detail = cleaned(name.detail);
  const room = MAX_LENGTH - title.length - detail.length - 2 * SEPARATOR.length;
  return `${compact([title, shortened(cleaned(name.subject), room), detail]).join(SEPARATOR)}.pdf`;
}
