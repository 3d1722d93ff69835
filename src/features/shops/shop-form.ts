import type { Formatter } from '@bakinama/core/format';
import { addressInput, nameInput } from '@bakinama/core/input/fields';
import { optionalQuantityInput } from '@bakinama/core/input/numbers';
import { MAX_INVOICE_NO, MAX_INVOICE_PREFIX_LENGTH } from '@bakinama/core/limits';
import { tidy } from '@bakinama/core/text';
import { z } from 'zod';

import { firstNumbering } from '@/data/shops';
import { messageKey } from '@/i18n/wording';

/** Leaves room to count on from whatever is typed. */
const LARGEST_FIRST_NUMBER = MAX_INVOICE_NO / 10;

/** An invoice number is never reused, so the next one must lie above `highestUsed`. */
export function shopForm(highestUsed = 0) {
  const notWhole = messageKey('shops.numberNotWhole');
  return z.object({
    name: nameInput,
    type: z.string(),
    address: addressInput,
    invoicePrefix: z
      .string()
      .overwrite(tidy)
      .max(MAX_INVOICE_PREFIX_LENGTH, messageKey('shops.prefixTooLong')),
    nextInvoiceNo: optionalQuantityInput.pipe(
      z
        .int(notWhole)
        .positive(notWhole)
        .max(LARGEST_FIRST_NUMBER, messageKey('shops.numberTooLarge'))
        .gt(highestUsed, messageKey('shops.numberUsed')),
    ),
  });
}

export type TypedShop = z.input<ReturnType<typeof shopForm>>;
export type ShopValues = z.output<ReturnType<typeof shopForm>>;

export function emptyShopForm(format: Formatter): TypedShop {
  const { invoicePrefix, nextInvoiceNo } = firstNumbering;
  return {
    name: '',
    type: 'grocery',
    address: '',
    invoicePrefix,
    nextInvoiceNo: format.digits(nextInvoiceNo),
  };
}
