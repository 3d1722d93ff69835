import { invoiceReceipt } from '@/documents/receipt/invoice-receipt';
import { createWording } from '@/i18n/wording';

import { openShop } from '../support/shop';
import { counterOf, freeLine, line } from './support';

function printed(invoice, language, digitStyle) {
  return invoiceReceipt(createWording({ language, digitStyle }), invoice)
    .filter(({ kind }) => kind !== 'rule')
    .map(({ text, left, right }) => text ?? `${left} | ${right}`);
}

test('a sale’s receipt names both parties and every figure, but no cost', async () => {
  const counter = counterOf(await openShop());
  const lines = [
    line(await counter.product(), 2, 70_00),
    freeLine(1, 30_00, { unitCostPaisa: 7_77 }),
  ];
  const contactId = await counter.contact();
  const sale = await counter.sell(lines, { contactId, discountPaisa: 10_00, paidPaisa: 100_00 });

  expect(printed(sale, 'bn', 'bn')).toEqual([
    'মায়ের দোয়া স্টোর',
    'বিক্রির চালান | INV-0001',
    '১৫ জানু ২০২৭ | সকাল ১০:০০',
    'কাস্টমার: মোহন',
    'চাল',
    '২ কেজি × ৳৭০.০০ | ৳১৪০.০০',
    'মজুরি',
    '১ × ৳৩০.০০ | ৳৩০.০০',
    'মোট দাম | ৳১৭০.০০',
    'ছাড় | ৳১০.০০',
    'সর্বমোট | ৳১৬০.০০',
    'পরিশোধ | ৳১০০.০০',
    'আপনার বাকি | ৳৬০.০০',
    'ধন্যবাদ, আবার আসবেন',
  ]);
});

test('a cash purchase’s receipt leaves out what does not apply', async () => {
  const counter = counterOf(await openShop());
  const purchase = await counter.buy([freeLine(0.5, 2500_01)]);

  expect(printed(purchase, 'en', 'latin').slice(1)).toEqual([
    'Purchase invoice | INV-0001',
    '15 Jan 2027 | 10:00 AM',
    'মজুরি',
    '0.5 × ৳2,500.01 | ৳1,250.01',
    'Total | ৳1,250.01',
    'Paid | ৳1,250.01',
  ]);
});
