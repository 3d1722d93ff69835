import type { Day } from '@bakinama/core/days';
import { fromThousandths } from '@bakinama/core/money';
import { once } from 'es-toolkit/function';

import type { ListedMove } from '@/data/products/reads';
import { readMoveBatch, readProductBatch, readStockBefore } from '@/data/reports/records';
import type { Product } from '@/data/schema/trade';
import { quantityText } from '@/i18n/invoice-terms';

import { startAccountTable } from '../paper/account-table';
import { figure, remark, text } from '../paper/content';
import { dotted, sectionTitle } from '../paper/parts';
import { startTable } from '../paper/table';
import type { Binder } from './binder';

const reasons = {
  sale: 'invoices.sale',
  purchase: 'invoices.purchase',
  adjust: 'documents.adjust',
  reversal: 'stock.reversal',
} as const;

/** The products as they stand today, whatever the period. */
export function writeProducts(binder: Binder, shopId: string, today: Day): Promise<void> {
  const { t, format } = binder.wording;
  const pager = binder.chapter(t('common.tabStock'));
  const table = once(() =>
    startTable(pager(), t, {
      caption: sectionTitle(t('documents.stockOn', { date: format.day(today) })),
      columns: [
        { title: t('stock.product') },
        { title: t('stock.buyPrice'), width: 120, isRight: true },
        { title: t('stock.sellPrice'), width: 120, isRight: true },
        { title: t('stock.inStock'), width: 150, isRight: true },
      ],
    }),
  );

  function writeProduct({ name, unit, buyPricePaisa, sellPricePaisa, stockThousandths }: Product) {
    const stock = quantityText(format, fromThousandths(stockThousandths), unit);
    table().add([
      text(dotted(name)),
      figure(format.money(buyPricePaisa)),
      figure(format.money(sellPricePaisa)),
      text(stock, 'body', stockThousandths < 0 ? 'red' : 'ink'),
    ]);
  }
  return binder.eachRow<Product>(
    (db, last) => readProductBatch(db, { shopId, deleted: false }, last),
    writeProduct,
  );
}

/** How each product's stock rose and fell. Deleted products come last. */
export async function writeStockMoves(binder: Binder, shopId: string): Promise<void> {
  const { wording, period } = binder;
  const { t, format } = wording;
  const pager = binder.chapter(t('stock.moves'));
  const showQuantity = (thousandths: number) => format.number(fromThousandths(thousandths));

  function describe({ reason, note, invoiceNumber, deltaThousandths }: ListedMove) {
    const what = t(reason === 'adjust' && !note ? 'stock.openingStock' : reasons[reason]);
    return { what, note: invoiceNumber ?? note, change: deltaThousandths };
  }

  function writeProduct({ id, name, unit, deleted }: Product) {
    const details = dotted(
      unit && `${t('stock.unit')}: ${unit}`,
      deleted && t('documents.deletedProduct'),
    );
    return binder.writeAccount<ListedMove>({
      readOpening: (db) => readStockBefore(db, id, period.from),
      readBatch: (db, last) => readMoveBatch(db, id, period, last),
      startTable: (opening) =>
        startAccountTable(pager(), wording, {
          caption: sectionTitle(name, remark(details)),
          opening: { label: t('documents.openingBalance'), total: opening },
          rises: { title: t('documents.stockIn'), tone: 'green' },
          falls: { title: t('documents.stockOut'), tone: 'red' },
          totalTitle: t('common.tabStock'),
          showChange: showQuantity,
          showTotal: showQuantity,
          describe,
        }),
    });
  }

  for (const deleted of [false, true]) {
    await binder.eachRow<Product>(
      (db, last) => readProductBatch(db, { shopId, deleted }, last),
      writeProduct,
    );
  }
}
