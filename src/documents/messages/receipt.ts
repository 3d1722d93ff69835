import type { Day } from '@bakinama/core/days';

import type { Contact, LedgerEntry } from '@/data/schema/ledger';
import type { Wording } from '@/i18n/wording';

import type { Addressee } from './reminder';
import { fillTemplate } from './template';

export type ReceiptEntry = Pick<LedgerEntry, 'type' | 'purpose' | 'amountPaisa' | 'day'>;

type Recipient = Addressee & Pick<Contact, 'role'>;

const shopSentences = {
  regular: { credit: 'credit', payment: 'payment' },
  debt: { credit: 'paid', payment: 'bought' },
  opening: { credit: 'owedBefore', payment: 'iOwedBefore' },
  writeOff: { credit: 'wasForgiven', payment: 'forgave' },
} as const;

const personalSentences = {
  ...shopSentences,
  regular: { credit: 'lent', payment: 'gotBack' },
  debt: { credit: 'paidBack', payment: 'borrowed' },
} as const;

function entrySentence(
  { t, format }: Wording,
  contact: Recipient,
  entry: ReceiptEntry,
  today: Day,
) {
  const sentences = contact.bookKind === 'personal' ? personalSentences : shopSentences;
  const key = sentences[entry.purpose][entry.type];
  const template =
    entry.day === today
      ? t(`messages.${key === 'credit' ? 'creditToday' : key}`).replace(/ ?\{on\} ?/, '')
      : t(`messages.${key}`);
  return fillTemplate(template, {
    entry: format.amount(entry.amountPaisa),
    on: fillTemplate(t('messages.onDay'), { date: format.shortDay(entry.day, today) }),
  });
}

function isMoneyReceived({ type, purpose }: ReceiptEntry): boolean {
  return type === 'payment' && purpose === 'regular';
}

function balanceKey({ balancePaisa, bookKind, role }: Recipient, entries: ReceiptEntry[]) {
  const isPersonal = bookKind === 'personal';
  if (balancePaisa === 0) return isPersonal ? 'settled' : 'nothingDue';
  if (balancePaisa < 0) {
    const isMyDebt = role === 'supplier' || entries.some(({ purpose }) => purpose !== 'regular');
    return isPersonal || isMyDebt ? 'owedToYou' : 'advance';
  }
  if (isPersonal) return 'remaining';
  return entries.every(({ type }) => type === 'credit') ? 'totalDue' : 'nowDue';
}

/** Tells a contact what was just written in their account, and how it stands now. */
export function receiptText(
  wording: Wording,
  contact: Recipient,
  entries: ReceiptEntry[],
  today: Day,
): string {
  const { t, format } = wording;
  const amount = format.amount(Math.abs(contact.balancePaisa));
  return [
    contact.bookKind !== 'personal' && `${contact.shopName}:`,
    ...entries.map((entry) => entrySentence(wording, contact, entry, today)),
    fillTemplate(t(`messages.${balanceKey(contact, entries)}`), { amount }),
    entries.some(isMoneyReceived) && t('messages.thanks'),
  ]
    .filter(Boolean)
    .join(' ');
}
