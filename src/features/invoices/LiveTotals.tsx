import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FigureLine } from '@/components/ui/FigureLine';
import { useWording } from '@/providers/WordingProvider';

import { previewTotals, type InvoiceFieldProps } from './invoice-form';

/** What saving would record. It sits beside the button, where the keyboard never hides it. */
export function LiveTotals({ control }: Pick<InvoiceFieldProps, 'control'>) {
  const { t } = useWording();
  const { totalPaisa, paidPaisa, duePaisa } = useWatch({ control, compute: previewTotals });
  return (
    <View aria-live="polite" className="max-w-full grow justify-center px-2">
      <FigureLine isTotal label={t('invoices.total')} paisa={totalPaisa} testID="preview-total" />
      {duePaisa > 0 ? (
        <FigureLine tone="red" label={t('invoices.due')} paisa={duePaisa} testID="preview-due" />
      ) : (
        <FigureLine label={t('invoices.paid')} paisa={paidPaisa} />
      )}
    </View>
  );
}
