import { datedOn } from '@bakinama/core/days';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { deleteCashEntry, editCashEntry, restoreCashEntry } from '@/data/cash/writes';
import type { CashEntry } from '@/data/schema/cash';
import { useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import { RecordScreen } from '../shell/RecordScreen';
import { CashFormScreen } from './CashFormScreen';
import { useCashEntry } from './queries';

export function EditCashScreen() {
  const { t, format } = useWording();
  const { store } = useSession();
  const { allBooks, cashBook } = useWorkspace();
  const { id } = useLocalSearchParams<{ id: string }>();

  async function remove() {
    await deleteCashEntry(store, id);
    const undo = { label: t('common.undo'), onPress: () => restoreCashEntry(store, id) };
    showToast({ kind: 'success', message: t('cash.deleted'), actions: [undo] });
  }

  function render({
    bookId,
    invoiceId,
    direction,
    amountPaisa,
    category,
    date,
    day,
    note,
  }: CashEntry) {
    if (invoiceId) return <Redirect href={`/invoices/${invoiceId}`} />;
    return (
      <CashFormScreen
        title={t('cash.editTitle')}
        book={allBooks.find((book) => book.id === bookId) ?? cashBook}
        initial={{
          direction,
          amountPaisa: format.typedAmount(amountPaisa),
          category,
          day,
          note: note ?? '',
        }}
        onSave={(_values, changed) =>
          editCashEntry(store, id, { ...changed, ...(changed.day && datedOn(changed.day, date)) })
        }
        onDelete={remove}
      />
    );
  }

  return (
    <RecordScreen title={t('cash.editTitle')} query={useCashEntry(id)}>
      {render}
    </RecordScreen>
  );
}
