import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Choices } from '@/components/ui/Choices';
import { AmountField } from '@/features/calculator/AmountField';
import { useWording } from '@/providers/WordingProvider';

import { previewTotals, type InvoiceFieldProps } from './invoice-form';

/** The amount paid, which shows the total until the user types another. */
export function PaidField({ control }: Pick<InvoiceFieldProps, 'control'>) {
  const { t, format } = useWording();
  const { value, onChange } = useController({ control, name: 'paidPaisa' }).field;
  const { totalPaisa } = useWatch({ control, compute: previewTotals });
  const total = format.typedAmount(totalPaisa);
  const [isFocused, setIsFocused] = useState(false);
  const shortcuts = { paidInFull: null, allOnCredit: format.typedAmount(0) };
  const names = ['paidInFull', 'allOnCredit'] as const;
  return (
    <View className="gap-1">
      <AmountField
        control={control}
        name="paidPaisa"
        label={t('invoices.paid')}
        // The total steps back to a placeholder, so that typing replaces it.
        value={value ?? (isFocused ? '' : total)}
        placeholder={value === null ? total : shortcuts.allOnCredit}
        onFocusChange={setIsFocused}
      />
      <Choices
        label={t('invoices.payment')}
        options={names.map((name) => ({ value: name, label: t(`invoices.${name}`) }))}
        value={names.find((name) => shortcuts[name] === value) ?? null}
        onChange={(name) => onChange(shortcuts[name])}
      />
    </View>
  );
}
