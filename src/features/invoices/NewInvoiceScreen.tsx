import { useLocalSearchParams } from 'expo-router';

import { DraftScreen } from '@/features/shell/DraftScreen';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { emptyInvoice, type TypedInvoice } from './invoice-form';
import { InvoiceForm } from './InvoiceForm';

export function NewInvoiceScreen() {
  const { t } = useWording();
  const { shop, isPersonalOnly } = useWorkspace();
  const kind = useLocalSearchParams().kind === 'purchase' ? 'purchase' : 'sale';
  const draftKey = `invoice:${shop.id}:${kind}`;
  if (isPersonalOnly) return <NotFoundScreen />;

  const title = t(kind === 'sale' ? 'invoices.newSale' : 'invoices.newPurchase');
  return (
    <DraftScreen<TypedInvoice> title={title} draftKey={draftKey}>
      {(draft) => (
        <InvoiceForm
          key={draftKey}
          title={title}
          kind={kind}
          draftKey={draftKey}
          draft={draft ?? emptyInvoice}
        />
      )}
    </DraftScreen>
  );
}
