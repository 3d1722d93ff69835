import type { Formatter } from '@bakinama/core/format';
import { nameInput } from '@bakinama/core/input/fields';
import { optionalAmountInput, optionalQuantityInput } from '@bakinama/core/input/numbers';
import { problemKey } from '@bakinama/core/input/problems';
import { MAX_NAME_LENGTH } from '@bakinama/core/limits';
import { tidy } from '@bakinama/core/text';
import { z } from 'zod';

import type { Product } from '@/data/schema/trade';

export const productForm = z.object({
  name: nameInput,
  unit: z.string().overwrite(tidy).max(MAX_NAME_LENGTH, problemKey('nameTooLong')),
  buyPricePaisa: optionalAmountInput,
  sellPricePaisa: optionalAmountInput,
  openingQty: optionalQuantityInput,
  lowStockAt: optionalQuantityInput,
});

export function asTyped(format: Formatter, product: Partial<Product>): z.input<typeof productForm> {
  const { name = '', unit = '', buyPricePaisa, sellPricePaisa, lowStockAt = null } = product;
  return {
    name,
    unit,
    buyPricePaisa: buyPricePaisa ? format.typedAmount(buyPricePaisa) : '',
    sellPricePaisa: sellPricePaisa ? format.typedAmount(sellPricePaisa) : '',
    openingQty: '',
    lowStockAt: lowStockAt === null ? '' : format.number(lowStockAt),
  };
}
