import { useLocalSearchParams } from 'expo-router';

import { useStoredDraft } from '@/hooks/use-draft';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { RecordScreen } from '../shell/RecordScreen';
import { emptyInvoice, type TypedInvoice } from './invoice-form';
import { InvoiceForm } from './InvoiceForm';

export function NewInvoiceScreen() {
  const { t } = useWording();
  const { shop, isPersonalOnly } = useWorkspace();
  const kind = useLocalSearchParams().kind === 'purchase' ? 'purchase' : 'sale';
  const draftKey = `invoice:${shop.id}:${kind}`;
  const { data, error } = useStoredDraft<TypedInvoice>(draftKey);
  if (isPersonalOnly) return <NotFoundScreen />;

  const title = t(kind === 'sale' ? 'invoices.newSale' : 'invoices.newPurchase');
  return (
    <RecordScreen title={title} query={{ data: data === null ? emptyInvoice : data, error }}>
      {(draft) => (
        <InvoiceForm key={draftKey} title={title} kind={kind} draftKey={draftKey} draft={draft} />
      )}
    </RecordScreen>
  );
}
