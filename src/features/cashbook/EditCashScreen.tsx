import { datedOn } from '@bakinama/core/days';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { deleteCashEntry, editCashEntry, restoreCashEntry } from '@/data/cash/writes';
import type { CashEntry } from '@/data/schema/cash';
import { RecordScreen } from '@/features/shell/RecordScreen';
import { useTask } from '@/hooks/use-task';
import { categoryName } from '@/i18n/category-name';
import { useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import { CashFormScreen } from './CashFormScreen';
import { useCashEntry } from './queries';

interface EntryProps {
  entry: CashEntry;
}

function DeletedEntry({ entry }: EntryProps) {
  const { t, format } = useWording();
  const { store } = useSession();
  const [restore] = useTask(() => restoreCashEntry(store, entry.id));
  return (
    <Screen title={t('cash.editTitle')}>
      <Notice
        icon="delete-outline"
        title={t('cash.deleted')}
        message={`${categoryName(t, entry.category)} · ${format.money(entry.amountPaisa)}`}
        action={{ label: t('common.undo'), onPress: restore }}
      />
    </Screen>
  );
}

function EditEntry({ entry }: EntryProps) {
  const { t, format } = useWording();
  const { store } = useSession();
  const { allBooks, cashBook } = useWorkspace();
  const { id, bookId, invoiceId, direction, amountPaisa, category, date, day, note } = entry;

  async function remove() {
    await deleteCashEntry(store, id);
    const undo = { label: t('common.undo'), onPress: () => restoreCashEntry(store, id) };
    showToast({ kind: 'success', message: t('cash.deleted'), actions: [undo] });
  }

  if (invoiceId) return <Redirect href={`/invoices/${invoiceId}`} />;
  if (entry.deleted) return <DeletedEntry entry={entry} />;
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

export function EditCashScreen() {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('cash.editTitle')} query={useCashEntry(id)}>
      {(entry) => <EditEntry entry={entry} />}
    </RecordScreen>
  );
}
