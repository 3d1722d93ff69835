import { nameInput } from '@bakinama/core/input/fields';
import { optionalAmountInput, quantityInput, readAmount } from '@bakinama/core/input/numbers';
import { typedField } from '@bakinama/core/input/problems';
import { isLineTooLarge } from '@bakinama/core/invoice';
import { linePaisa } from '@bakinama/core/money';
import type { InvoiceKind, InvoiceLine } from '@bakinama/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Sheet } from '@/components/feedback/Sheet';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { FigureLine } from '@/components/ui/FigureLine';
import type { Product } from '@/data/schema/trade';
import { AmountField } from '@/features/calculator/AmountField';
import { stockText } from '@/features/stock/stock-text';
import { useAskToDiscard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { messageKey } from '@/i18n/wording';
import { useWording } from '@/providers/WordingProvider';

import { StockWarning } from './StockWarning';

const figures = z
  .object({
    qty: quantityInput,
    // Zero gives an item away, but an empty price is more likely forgotten.
    unitPricePaisa: typedField(readAmount),
    unitCostPaisa: optionalAmountInput,
  })
  .refine((line) => !isLineTooLarge(line), {
    path: ['qty'],
    message: messageKey('invoices.totalTooLarge'),
  });

const lineForm = figures.safeExtend({ name: nameInput });

interface LineSheetProps {
  kind: InvoiceKind;
  line: InvoiceLine;
  /** Left out for a free-text line. */
  product?: Product;
  otherLines: InvoiceLine[];
  onKeep(line: InvoiceLine): void;
  /** Given for a line that is already on the invoice. */
  onRemove?(): void;
  onClose(): void;
}

export function LineSheet({
  kind,
  line,
  product,
  otherLines,
  onKeep,
  onRemove,
  onClose,
}: LineSheetProps) {
  const { t, format } = useWording();
  const askToDiscard = useAskToDiscard();
  const isFreeText = !line.productId;
  const form = useForm({
    resolver: zodResolver(lineForm),
    defaultValues: {
      name: line.name,
      qty: format.number(line.qty),
      unitPricePaisa:
        line.unitPricePaisa || onRemove ? format.typedAmount(line.unitPricePaisa) : '',
      unitCostPaisa: line.unitCostPaisa ? format.typedAmount(line.unitCostPaisa) : '',
    },
  });
  const { control, setFocus } = form;
  const { isDirty } = form.formState;
  const { qty = 0, unitPricePaisa = 0 } = figures.safeParse(useWatch({ control })).data ?? {};
  const [submit] = useSubmit(form, (values) => onKeep({ ...line, ...values }));

  // The chooser that closes as this sheet opens takes the focus back to the button that opened it.
  useEffect(() => setFocus(isFreeText ? 'name' : 'qty'), [setFocus, isFreeText]);

  async function close() {
    if (!isDirty || (await askToDiscard())) onClose();
  }

  const buttons = (
    <>
      {onRemove && (
        <Button
          variant="plainRed"
          icon="trash-can-outline"
          label={t('invoices.removeLine')}
          onPress={onRemove}
        />
      )}
      <Button
        label={t(onRemove ? 'invoices.keepLine' : 'invoices.addLine')}
        onPress={submit}
        className="flex-1"
      />
    </>
  );
  return (
    <Sheet title={isFreeText ? t('invoices.freeLine') : line.name} onClose={close} footer={buttons}>
      {isFreeText && (
        <TextField control={control} name="name" label={t('invoices.itemName')} autoFocus />
      )}
      <TextField
        control={control}
        name="qty"
        label={t('stock.quantity')}
        hint={product && t('stock.stockNow', { quantity: stockText(format, product) })}
        inputMode="decimal"
        autoFocus={!isFreeText}
        // Without autoFocus, Android may select the text in the middle of typing.
        selectTextOnFocus={!isFreeText}
        onSubmitEditing={() => submit()}
      />
      {product && kind === 'sale' && (
        <StockWarning product={product} lines={[...otherLines, { ...line, qty }]} />
      )}
      <AmountField control={control} name="unitPricePaisa" label={t('invoices.unitPrice')} />
      {isFreeText && kind === 'sale' && (
        <AmountField
          control={control}
          name="unitCostPaisa"
          label={t('invoices.unitCost')}
          placeholder={t('common.optional')}
          hint={t('invoices.unitCostHint')}
        />
      )}
      <FigureLine
        isTotal
        label={t('invoices.lineTotal')}
        paisa={linePaisa(qty, unitPricePaisa)}
        testID="line-amount"
      />
    </Sheet>
  );
}
