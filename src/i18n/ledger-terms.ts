import type { BookKind, EntryPurpose, EntryType } from '@bakinama/core/records';
import type { TFunction } from 'i18next';

const shopTerms = {
  regular: { credit: 'gaveCredit', payment: 'gotPayment' },
  debt: { credit: 'paidThem', payment: 'boughtOnCredit' },
  opening: { credit: 'owedBefore', payment: 'iOwedBefore' },
  writeOff: { credit: 'wasForgiven', payment: 'wroteOff' },
  settled: 'settled',
  receivable: 'totalReceivable',
  payable: 'totalPayable',
  runningBalance: 'runningBalance',
  payDate: 'paymentDate',
} as const;

const personalTerms = {
  regular: { credit: 'lent', payment: 'gotBack' },
  debt: { credit: 'paidBack', payment: 'borrowed' },
  opening: { credit: 'lentBefore', payment: 'iOwedBefore' },
  writeOff: { credit: 'wasForgiven', payment: 'forgave' },
  settled: 'repaid',
  receivable: 'willGet',
  payable: 'iOwe',
  runningBalance: 'remaining',
  payDate: 'returnDate',
} as const;

/** The words of a shop's ledger or of a personal book, which share all their code. */
export function ledgerTerms(t: TFunction, bookKind: BookKind) {
  const terms = bookKind === 'personal' ? personalTerms : shopTerms;
  return {
    /** "Gave credit", "Borrowed". */
    entry: ({ type, purpose }: { type: EntryType; purpose: EntryPurpose }): string =>
      t(`terms.${terms[purpose][type]}`),
    /** "Owes you", "You owe" or "Settled", to go with the balance's unsigned amount. */
    direction(balancePaisa: number): string {
      if (balancePaisa === 0) return t(`terms.${terms.settled}`);
      return t(balancePaisa > 0 ? 'terms.owesYou' : 'terms.youOwe');
    },
    label: (name: 'receivable' | 'payable' | 'runningBalance' | 'payDate'): string =>
      t(`terms.${terms[name]}`),
  };
}
