import type { BookKind } from '@bakinama/core/records';
import type { TFunction } from 'i18next';

import type { EntryKind } from '@/data/entries/kinds';
import { ledgerTerms } from '@/i18n/ledger-terms';

/** How a ledger's table speaks to whoever reads it. */
export interface Voice {
  entry(kind: EntryKind): string;
  creditColumn: string;
  paymentColumn: string;
  balanceColumn: string;
  broughtForward: string;
  /** Stands before a balance that the owner owes. */
  ownerOwes: string;
}

const openingAndWriteOff = {
  opening: { credit: 'youOwedAtStart', payment: 'youWereOwedAtStart' },
  writeOff: { credit: 'youForgave', payment: 'youWereForgiven' },
} as const;

const toCustomer = {
  regular: { credit: 'youBought', payment: 'youPaid' },
  debt: { credit: 'youWerePaid', payment: 'youSupplied' },
  ...openingAndWriteOff,
} as const;

const toFriend = {
  regular: { credit: 'youBorrowed', payment: 'youPaidBack' },
  debt: { credit: 'youGotBack', payment: 'youLent' },
  ...openingAndWriteOff,
} as const;

/** For the owner's own records. */
export function ownerVoice(t: TFunction, bookKind: BookKind): Voice {
  const terms = ledgerTerms(t, bookKind);
  return {
    entry: terms.entry,
    creditColumn: t('documents.gave'),
    paymentColumn: t('documents.got'),
    balanceColumn: terms.label('runningBalance'),
    broughtForward: t(
      bookKind === 'personal' ? 'documents.loanBroughtForward' : 'documents.broughtForward',
    ),
    ownerOwes: t('terms.youOwe'),
  };
}

/** For what is sent to the contact. */
export function contactVoice(t: TFunction, bookKind: BookKind): Voice {
  const words = bookKind === 'personal' ? toFriend : toCustomer;
  return {
    ...ownerVoice(t, bookKind),
    entry: ({ type, purpose }) => t(`documents.${words[purpose][type]}`),
    creditColumn: t('documents.youGot'),
    paymentColumn: t('documents.youGave'),
    ownerOwes: t('documents.toYou'),
  };
}
