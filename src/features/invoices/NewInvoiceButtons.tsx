import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useWording } from '@/providers/WordingProvider';

export function NewInvoiceButtons() {
  const { t } = useWording();
  return (
    <>
      <Button
        variant="secondary"
        label={t('invoices.newPurchase')}
        onPress={() => router.navigate('/invoices/new?kind=purchase')}
        className="flex-1"
      />
      <Button
        label={t('invoices.newSale')}
        onPress={() => router.navigate('/invoices/new?kind=sale')}
        className="flex-1"
      />
    </>
  );
}
