import type { BookKind } from '@bakinama/core/records';

/** One does not dun a relative, so a personal book's page has a gentler name. */
export function dueTitleKey(bookKind: BookKind) {
  return bookKind === 'personal' ? 'dues.personalTitle' : 'dues.title';
}
