import { invoicePaper } from '@/documents/invoice';
import { fileNameOf } from '@/documents/paper/file-name';

import { freeLine, line } from '../trade/support';
import { rowsOf, textOf } from './read-pdf';
import { en, openOffice, render } from './support';

test('a challan shows its lines and what is still due, and never the cost', async () => {
  const office = await openOffice();
  const lines = [
    line(await office.product({ buyPricePaisa: 41_23 }), 2.5, 70_01),
    freeLine(1, 30_00),
  ];
  const contactId = await office.contact();
  const invoice = await office.sell(lines, { contactId, discountPaisa: 5_03, paidPaisa: 150_00 });

  const paper = invoicePaper(en, invoice);

  const html = render(en, paper);
  expect(rowsOf(html).slice(3, -1)).toEqual([
    ['1', 'চাল', '2.5 কেজি', '৳70.01', '৳175.03'],
    ['2', 'মজুরি', '1', '৳30.00', '৳30.00'],
    ['Subtotal', '৳205.03'],
    ['Discount', '৳5.03'],
    ['Total', '৳200.00'],
    ['Paid', '৳150.00'],
    ['Your due on this invoice', '৳50.00'],
  ]);
  expect(textOf(html)).not.toContain('41.23');
  expect(fileNameOf(paper)).toBe('Sales invoice - INV-0001 Rahim Store - 15 January 2027.pdf');
});

test('a deleted invoice says that it is cancelled', async () => {
  const invoice = await (await openOffice()).buy([freeLine(1, 30_00)]);
  const textFor = (status) => textOf(render(en, invoicePaper(en, { ...invoice, status })));

  expect(textFor('deleted')).toContain('cancelled');
  expect(textFor('active')).not.toContain('cancelled');
});
