import { noteInput } from '@bakinama/core/input/fields';
import { quantityInput } from '@bakinama/core/input/numbers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Sheet } from '@/components/feedback/Sheet';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { adjustStock } from '@/data/products/writes';
import type { Product } from '@/data/schema/trade';
import { useAskToDiscard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { messageKey } from '@/i18n/wording';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { stockText } from './stock-text';
import { SuggestingField } from './SuggestingField';

const DIRECTIONS = ['increase', 'decrease'] as const;
const SIGNS = { increase: 1, decrease: -1 };
const REASONS = ['recounted', 'damaged', 'returned', 'ownUse'] as const;

const adjustForm = z.object({
  direction: z.enum(DIRECTIONS),
  qty: quantityInput,
  note: noteInput.pipe(z.string(messageKey('stock.reasonNeeded'))),
});

interface AdjustSheetProps {
  product: Product;
  onClose(): void;
}

export function AdjustSheet({ product, onClose }: AdjustSheetProps) {
  const { t, format } = useWording();
  const { store } = useSession();
  const askToDiscard = useAskToDiscard();
  const form = useForm({
    resolver: zodResolver(adjustForm),
    defaultValues: { direction: DIRECTIONS[0], qty: '', note: '' },
  });
  const { control } = form;
  const [direction, typedQty, typedNote] = useWatch({
    control,
    name: ['direction', 'qty', 'note'],
  });
  const qtyDelta = SIGNS[direction] * (quantityInput.safeParse(typedQty).data ?? 0);

  const [submit] = useSubmit(form, async ({ note }) => {
    await adjustStock(store, { productId: product.id, qtyDelta, note });
    onClose();
  });

  async function close() {
    if (!(typedQty || typedNote) || (await askToDiscard())) onClose();
  }

  const quantity = stockText(format, product, qtyDelta);
  return (
    <Sheet
      title={t('stock.adjust')}
      onClose={close}
      footer={<Button label={t('common.save')} onPress={submit} className="flex-1" />}
    >
      <ChoiceField
        control={control}
        name="direction"
        label={t('stock.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`stock.${value}`) }))}
      />
      <TextField
        control={control}
        name="qty"
        label={t('stock.quantity')}
        inputMode="decimal"
        hint={t(qtyDelta === 0 ? 'stock.stockNow' : 'stock.stockAfter', { quantity })}
      />
      <SuggestingField
        control={control}
        name="note"
        label={t('stock.reason')}
        suggestions={REASONS.map((reason) => t(`stock.${reason}`))}
      />
    </Sheet>
  );
}
