import { dayOf, type Day, type Period } from '@bakinama/core/days';
import { tableNames } from '@bakinama/core/records';

import { personalIssuer, type Issuer } from '@/data/reports/issuer';
import { recordCounters } from '@/data/reports/records';
import type { Book } from '@/data/schema/shops';
import { readSettings } from '@/data/settings';
import type { Db, Store } from '@/data/store/store';
import { booksOfKind, isPersonalShop, readWorkspace } from '@/data/workspace';
import type { PdfFile, Pdfs } from '@/device/devices';
import { periodName } from '@/i18n/period-name';
import type { Wording } from '@/i18n/wording';

import { createPdf } from '../paper/create-pdf';
import type { Page } from '../paper/pager';
import { createBinder, type Binder } from './binder';
import { writeCash, writeLedger } from './books';
import { writeInvoices } from './invoices';
import { writeProducts, writeStockMoves } from './stock';

export interface Volume {
  number: number;
  /** The shop's name, or the words for the personal books. */
  subject: string;
  pageCount: number;
  file: PdfFile;
}

interface RecordsRequest {
  store: Store;
  pdfs: Pdfs;
  wording: Wording;
  period: Period;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

class Interruption extends Error {}

async function writeShop(binder: Binder, shopId: string, books: Book[], today: Day) {
  for (const book of booksOfKind(books, { kind: 'ledger', shopId }))
    await writeLedger(binder, book);
  for (const book of booksOfKind(books, { kind: 'cash', shopId })) await writeCash(binder, book);
  await writeProducts(binder, shopId, today);
  await writeStockMoves(binder, shopId);
  await writeInvoices(binder, shopId);
  await binder.finish();
}

async function writePersonal(binder: Binder, books: Book[]) {
  for (const book of books.filter(({ kind }) => kind === 'personal')) {
    await writeLedger(binder, book);
    await writeCash(binder, book);
  }
  await binder.finish();
}

async function writeVolumes(request: RecordsRequest, read: Store['read']): Promise<Volume[]> {
  const { store, pdfs, wording, period, onProgress } = request;
  const { t } = wording;
  const madeAt = store.now();
  const volumes: Volume[] = [];
  let total = 0;
  let done = 0;
  for (const countRows of recordCounters(period)) total += await read(countRows);

  function onRows(count: number) {
    done += count;
    if (count > 0) onProgress(done / total);
  }

  function binderFor(issuer: Issuer, subject: string) {
    async function onVolume(pages: Page[]) {
      // Numbers run across shops, so that two shops of one name never share a file name.
      const number = volumes.length + 1;
      const title = `${t('documents.allRecords')}, ${t('documents.volume', { number })}`;
      const name = { title, subject, detail: periodName(wording, period) };
      const file = await createPdf(pdfs, wording, { name, pages }, madeAt);
      volumes.push({ number, subject, pageCount: pages.length, file });
    }
    return createBinder({ wording, period, issuer, read, onRows, onVolume });
  }

  const { shops = [], allBooks = [] } = (await read(readWorkspace)) ?? {};
  for (const shop of shops.filter((each) => !isPersonalShop(each))) {
    await writeShop(binderFor(shop, shop.name), shop.id, allBooks, dayOf(madeAt));
  }
  const owner = personalIssuer(await read(readSettings));
  await writePersonal(binderFor(owner, t('books.personal')), allBooks);
  return volumes;
}

/**
 * Makes PDFs of all an account's records in a period: each shop's apart, then the personal books.
 * They are read in many short jobs, so it starts over if a sync changes anything between two of
 * them. Resolves to null when it is cancelled.
 */
export async function makeVolumes(request: RecordsRequest): Promise<Volume[] | null> {
  const { store, signal } = request;
  let hasChanged = false;
  const stopListening = store.onChange((topics) => {
    hasChanged ||= tableNames.some((table) => topics.has(table));
  });

  async function read<T>(job: (db: Db) => PromiseLike<T>): Promise<T> {
    if (signal.aborted) throw new Interruption();
    const result = await store.read(job);
    if (hasChanged) throw new Interruption();
    return result;
  }

  try {
    return await writeVolumes(request, read);
  } catch (error) {
    if (!(error instanceof Interruption)) throw error;
    return signal.aborted ? null : makeVolumes(request);
  } finally {
    stopListening();
  }
}
