import type { TFunction } from 'i18next';

/** What the books that come with a new shop are called. */
export function firstBookNames(t: TFunction) {
  return { ledger: t('books.ledger'), cash: t('books.cash'), personal: t('books.personal') };
}
