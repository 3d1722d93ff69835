import { router } from 'expo-router';

import { MenuSheet, type MenuItem } from '@/components/feedback/MenuSheet';
import { readCashBooksWithBalance } from '@/data/cash/reads';
import { selectBooks } from '@/data/workspace';
import { useRead } from '@/hooks/use-read';
import { useTask } from '@/hooks/use-task';
import { useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

interface CashBookMenuProps {
  onClose(): void;
}

/** An archived book stays on offer for as long as it holds money. */
export function CashBookMenu({ onClose }: CashBookMenuProps) {
  const { t } = useWording();
  const { store } = useSession();
  const { cashBooks, cashBook } = useWorkspace();
  const [open] = useTask((cashBookId: string) => selectBooks(store, { cashBookId }));
  const archivedIds = cashBooks.filter(({ archived }) => archived).map(({ id }) => id);
  const withBalance = useRead(
    { key: ['cashBooksWithBalance', archivedIds], topics: ['CashEntry'] },
    (db) => readCashBooksWithBalance(db, archivedIds),
  );

  const books = cashBooks
    .filter(({ id, archived }) => !archived || withBalance.data?.includes(id))
    .map((book): MenuItem => ({
      icon: book.kind === 'personal' ? 'account-outline' : 'wallet-outline',
      title: book.name,
      subtitle: book.archived ? t('common.archived') : null,
      mark: book.id === cashBook.id ? 'check' : undefined,
      onPress: () => open(book.id),
    }));
  const manage: MenuItem = {
    icon: 'notebook-multiple',
    title: t('books.title'),
    mark: 'chevron-right',
    onPress: () => router.navigate('/books'),
  };
  return <MenuSheet title={t('books.choose')} items={[...books, manage]} onClose={onClose} />;
}
