import type { Period } from '@bakinama/core/days';
import { once } from 'es-toolkit/function';

import { forEachRow } from '@/data/reports/batch';
import type { Issuer } from '@/data/reports/issuer';
import type { Db, Store } from '@/data/store/store';
import { periodName } from '@/i18n/period-name';
import type { Wording } from '@/i18n/wording';

import { createPager, type Page } from '../paper/pager';
import { letterhead } from '../paper/parts';

/** As much as a cheap phone's web view is asked to hold at once. */
const PAGES_PER_VOLUME = 150;

interface BinderOptions {
  wording: Wording;
  period: Period;
  issuer: Issuer;
  read: Store['read'];
  onRows(count: number): void;
  onVolume(pages: Page[]): Promise<void>;
}

type ReadBatch<Row> = (db: Db, last: Row | null) => PromiseLike<Row[]>;

/** A contact's ledger, a cash book or a product's stock. */
interface Account<Row> {
  readOpening(db: Db): Promise<number>;
  readBatch: ReadBatch<Row>;
  /** `opening` is null when nothing is brought forward. */
  startTable(opening: number | null): { add(row: Row): void; close(label: string): void };
}

/** Writes one issuer's records a batch at a time, and hands over each volume as soon as it is full. */
export function createBinder({ wording, period, issuer, read, onRows, onVolume }: BinderOptions) {
  const pager = createPager();
  const { pages } = pager;

  async function bindAllBut(keptPages: number) {
    while (pages.length > keptPages) await onVolume(pages.splice(0, PAGES_PER_VOLUME));
  }

  function eachRow<Row>(readBatch: ReadBatch<Row>, write: (row: Row) => unknown) {
    return forEachRow<Row>(async (last) => {
      await bindAllBut(PAGES_PER_VOLUME);
      const rows = await read((db) => readBatch(db, last));
      onRows(rows.length);
      return rows;
    }, write);
  }

  /** Leaves out an account with no balance and nothing in the period. */
  async function writeAccount<Row>({ readOpening, readBatch, startTable }: Account<Row>) {
    const opening = (await read(readOpening)) || null;
    let table = opening ? startTable(opening) : undefined;
    await eachRow(readBatch, (row) => (table ??= startTable(opening)).add(row));
    table?.close(wording.t('documents.closingBalance'));
  }

  /** Returns the way to the pager. The chapter's first page begins only when that is used. */
  function chapter(title: string) {
    return once(() => {
      pager.begin(letterhead({ issuer, title, detail: periodName(wording, period) }));
      return pager;
    });
  }

  return { wording, period, chapter, eachRow, writeAccount, finish: () => bindAllBut(0) };
}

export type Binder = ReturnType<typeof createBinder>;
