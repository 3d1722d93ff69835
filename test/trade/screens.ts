import { counterOf } from './support';

export const LONG_PRODUCT = 'শাহ সিমেন্ট স্পেশাল নির্মাণ সামগ্রী পঞ্চাশ কেজির বড় বস্তা';
export const LONG_CONTACT = 'মেসার্স মোহন অ্যান্ড ব্রাদার্স নির্মাণ ট্রেডার্স';

/** Signs in to a shop that `fill` has traded in, and opens the Stock tab. */
export async function startInStock(app, fill) {
  const filled = await app.startWith((shop) => fill(counterOf(shop), shop));
  await app.tab(app.t('common.tabStock'));
  return filled;
}

/** Opens the sheet of a new line on an invoice. Without a product it is a free-text line. */
export async function openLine(app, productName?) {
  await app.tap(app.t('invoices.addProduct'));
  await app.row(productName ?? app.t('invoices.freeLine')).click();
}

export async function addLine(app, productName, qty) {
  await openLine(app, productName);
  await app.fill(app.t('stock.quantity'), qty);
  await app.tap(app.t('invoices.addLine'));
}

export async function openInvoice(app, number) {
  await app.tap(app.t('invoices.title'));
  await app.row(number).click();
  await app.testId('invoice-total').waitFor();
}
