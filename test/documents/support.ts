import { instantAt, periodAround } from '@bakinama/core/days';
import { MAX_AMOUNT_PAISA } from '@bakinama/core/limits';
import { wholeRow } from '@bakinama/core/merge';

import { addContact } from '@/data/contacts/writes';
import { readStatement } from '@/data/reports/statement';
import { act } from '@/data/store/action';
import { applyChanges } from '@/data/store/rows';
import { renderPaper } from '@/documents/paper/render';
import { makeVolumes } from '@/documents/records/volumes';
import { statementPaper } from '@/documents/statement';
import { createWording } from '@/i18n/wording';

import { fonts } from '../receipt/support';
import { openShop } from '../support/shop';
import { counterOf, freeLine, line } from '../trade/support';

export const TODAY = '2027-01-15';
export const ALL_TIME = periodAround('all', TODAY);
export const JANUARY = periodAround('month', TODAY);
export const bn = createWording({ language: 'bn', digitStyle: 'bn' });
export const en = createWording({ language: 'en', digitStyle: 'latin' });

export function on(day) {
  return { day, date: instantAt(day, '10:00') };
}

export function render(wording, paper) {
  return renderPaper(wording, paper, fonts, on(TODAY).date);
}

/** An in-memory shop with short ways to fill it and to make its documents. */
export async function openOffice() {
  const shop = await openShop();
  const { store, bookId, cashBookId } = shop;

  function insert(table, defaults, rows) {
    const common = { updatedAt: 1, deleted: false, ...on(TODAY), ...defaults };
    const changes = rows.map((row) => ({
      after: wholeRow(table, { id: store.newId(), ...common, ...row }),
    }));
    return store.transact((tx) => applyChanges(tx, table, changes));
  }

  return {
    ...shop,
    ...counterOf(shop),
    update: (table, id, patch) => act(store, (action) => action.update(table, id, patch)),
    book: (fields) =>
      act(store, (action) =>
        action.create('Book', { shopId: shop.shopId, archived: false, ...fields }),
      ),
    contact: (fields?) => addContact(store, { bookId, name: 'Rahim Store', ...fields }),
    entries: (contactId, rows) =>
      insert('LedgerEntry', { contactId, bookId, type: 'credit', purpose: 'regular' }, rows),
    cash: (rows) =>
      insert('CashEntry', { bookId: cashBookId, direction: 'out', category: 'rent' }, rows),
    async statement(wording, contactId, period = ALL_TIME) {
      const statement = await store.read((db) => readStatement(db, contactId, period));
      return statementPaper(wording, statement, period, TODAY);
    },
    /** Each volume's `file.html` is what its PDF would be made from. */
    volumes: (wording, request?) =>
      makeVolumes({
        store,
        wording,
        period: ALL_TIME,
        pdfs: { fonts: async () => fonts, create: async (html, fileName) => ({ html, fileName }) },
        signal: new AbortController().signal,
        onProgress: () => undefined,
        ...request,
      }),
  };
}

/** Texts of this length that are as wide, as tall or as hard to break as a user can make them. */
export function hardTexts(length) {
  const units = [
    'W',
    'আ',
    'm ',
    'ক\n',
    '😀',
    '漢',
    'ক্ষ্মী',
    'WWWWWWWWWW ',
    'i',
    '8',
    'شكرا ',
    '<b>&',
  ];
  return units.map((unit) => unit.repeat(Math.floor(length / unit.length)));
}

/** A shop in which every name, note and amount is at its limit. */
export async function openHardOffice() {
  const office = await openOffice();
  const names = hardTexts(60);
  const [address] = hardTexts(200);
  await office.update('Shop', office.shopId, { name: names[1], address });

  const contactIds = [];
  for (const [index, name] of [...names, ...names, ...names].entries()) {
    const openingPaisa = index % 3 ? MAX_AMOUNT_PAISA : -MAX_AMOUNT_PAISA;
    const details = { address, phone: '8'.repeat(32), nextPayDate: '2027-09-28' };
    contactIds.push(await office.contact({ name, openingPaisa, ...details }));
  }
  const [contactId] = contactIds;
  const rows = [...hardTexts(500), ...hardTexts(70), ...Array(120).fill(null)].map((note) => ({
    note,
    amountPaisa: MAX_AMOUNT_PAISA,
  }));
  await office.entries(contactId, rows);
  for (const bookId of [office.cashBookId, office.personalBookId]) {
    const category = (index) => `${index}`.padEnd(4, '-') + names[index % names.length].slice(4);
    await office.cash(rows.map((row, index) => ({ ...row, bookId, category: category(index) })));
  }

  const productId = await office.product({ name: names[0], unit: names[1], buyPricePaisa: 1 });
  const lines = Array.from({ length: 199 }, (_, index) =>
    freeLine(1, index ? 1 : 9e10, { name: names[index % names.length] }),
  );
  const invoice = await office.sell([line(productId, 999_999_999, 1), ...lines], {
    contactId,
    discountPaisa: 1,
    paidPaisa: 1,
  });
  return { ...office, contactId, invoice };
}
