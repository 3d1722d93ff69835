import { once } from 'es-toolkit/function';

import { readInvoiceBatch, type PrintedInvoice } from '@/data/reports/records';
import { rateText } from '@/i18n/invoice-terms';

import { figure, remark, text } from '../paper/content';
import { dotted } from '../paper/parts';
import { startTable } from '../paper/table';
import type { Binder } from './binder';

/** Every sale and purchase with its lines. */
export function writeInvoices(binder: Binder, shopId: string): Promise<void> {
  const { t, format } = binder.wording;
  const pager = binder.chapter(t('invoices.title'));
  const table = once(() =>
    startTable(pager(), t, {
      columns: [
        { title: t('common.date'), width: 98 },
        { title: t('documents.details') },
        { title: t('invoices.total'), width: 104, isRight: true },
        { title: t('invoices.paid'), width: 104, isRight: true },
      ],
    }),
  );

  function writeInvoice(invoice: PrintedInvoice) {
    const { day, kind, number, contactName, lines, discountPaisa } = invoice;
    const details = [
      text(dotted(t(`invoices.${kind}`), number, contactName)),
      ...lines.map((line) => remark(dotted(line.name, rateText(format, line)))),
      remark(discountPaisa > 0 ? `${t('invoices.discount')} ${format.money(discountPaisa)}` : null),
    ];
    table().add([
      figure(format.shortDay(day), 'small', 'muted'),
      details,
      figure(format.money(invoice.totalPaisa)),
      figure(format.money(invoice.paidPaisa)),
    ]);
  }
  return binder.eachRow<PrintedInvoice>(
    (db, last) => readInvoiceBatch(db, shopId, binder.period, last),
    writeInvoice,
  );
}
