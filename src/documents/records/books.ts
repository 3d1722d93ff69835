import { readCashBefore } from '@/data/cash/reads';
import { readCashBatch, readContactBatch } from '@/data/reports/records';
import { readBalanceBefore, readEntryBatch, type PrintedEntry } from '@/data/reports/statement';
import type { CashEntry } from '@/data/schema/cash';
import type { Contact } from '@/data/schema/ledger';
import type { Book } from '@/data/schema/shops';
import { categoryName } from '@/i18n/category-name';

import { startLedgerTable } from '../ledger-table';
import { startAccountTable } from '../paper/account-table';
import { contactDetails, sectionTitle } from '../paper/parts';
import { ownerVoice } from '../voices';
import type { Binder } from './binder';

/** Each contact's account, one after another. */
export function writeLedger(binder: Binder, book: Book): Promise<void> {
  const { wording, period } = binder;
  const voice = ownerVoice(wording.t, book.kind);
  const pager = binder.chapter(book.name);

  function writeContact(contact: Contact) {
    return binder.writeAccount<PrintedEntry>({
      readOpening: (db) => readBalanceBefore(db, contact.id, period.from),
      readBatch: (db, last) => readEntryBatch(db, contact.id, period, last),
      startTable(openingPaisa) {
        const caption = sectionTitle(contact.name, contactDetails(wording.format, contact));
        return startLedgerTable(pager(), wording, { voice, openingPaisa, caption });
      },
    });
  }
  return binder.eachRow<Contact>((db, last) => readContactBatch(db, book.id, last), writeContact);
}

export function writeCash(binder: Binder, book: Book): Promise<void> {
  const { wording, period } = binder;
  const { t, format } = wording;
  const pager = binder.chapter(t('reports.cash'));
  return binder.writeAccount<CashEntry>({
    readOpening: (db) => readCashBefore(db, book.id, period.from),
    readBatch: (db, last) => readCashBatch(db, book.id, period, last),
    startTable: (opening) =>
      startAccountTable(pager(), wording, {
        caption: sectionTitle(book.name),
        opening: { label: t('documents.openingBalance'), total: opening },
        rises: { title: t('cash.cashIn'), tone: 'green' },
        falls: { title: t('cash.cashOut'), tone: 'red' },
        totalTitle: t('terms.runningBalance'),
        showChange: format.money,
        showTotal: format.money,
        describe: ({ category, note, signedPaisa }) => ({
          what: categoryName(t, category),
          note,
          change: signedPaisa,
        }),
      }),
  });
}
