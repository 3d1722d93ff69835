import type { InvoiceKind, InvoiceLine } from '@bakinama/core/records';
import { useState } from 'react';

import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/ui/Button';
import type { Product } from '@/data/schema/trade';
import { ProductList } from '@/features/stock/ProductList';
import { useWording } from '@/providers/WordingProvider';

interface ItemChooserProps {
  kind: InvoiceKind;
  /** Gets a line of one unit at the usual price, for the user to complete. */
  onChoose(line: InvoiceLine, product?: Product): void;
  onClose(): void;
}

export function ItemChooser({ kind, onChoose, onClose }: ItemChooserProps) {
  const { t } = useWording();
  const [typed, setTyped] = useState('');

  function chooseProduct(product: Product) {
    const { id, name, unit, buyPricePaisa, sellPricePaisa } = product;
    const prices =
      kind === 'sale'
        ? { unitPricePaisa: sellPricePaisa, unitCostPaisa: buyPricePaisa }
        : { unitPricePaisa: buyPricePaisa, unitCostPaisa: 0 };
    onChoose({ productId: id, name, unit, qty: 1, ...prices }, product);
  }

  const freeText = (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={t('invoices.freeLine')}
      onPress={() => onChoose({ name: typed, qty: 1, unitPricePaisa: 0, unitCostPaisa: 0 })}
      className="flex-1"
    />
  );
  return (
    <Sheet title={t('invoices.chooseProduct')} onClose={onClose} scrolls={false} footer={freeText}>
      <ProductList typed={typed} onType={setTyped} onChoose={chooseProduct} />
    </Sheet>
  );
}
