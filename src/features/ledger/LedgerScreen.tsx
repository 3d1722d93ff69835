import { useState } from 'react';

import { useReopenInterruptedForm } from '@/features/photos/interrupted-form';
import { TabScreen } from '@/features/shell/TabScreen';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { addButton } from './add-button';
import { BookSelector } from './BookSelector';
import { LedgerList } from './LedgerList';
import { useBookBalances } from './queries';
import { useSearch } from './use-search';

function OpenBook() {
  const { t } = useWording();
  const { book, shop } = useWorkspace();
  const balances = useBookBalances(book.id);
  const search = useSearch();
  const [isSelecting, setIsSelecting] = useState(false);
  const isBookEmpty = balances.data?.listedCount === 0 && balances.data.archivedCount === 0;
  const floats = balances.data && !isBookEmpty && !search.isOpen;

  return (
    <TabScreen
      title={book.name}
      subtitle={book.kind === 'personal' ? t('ledger.personalAbout') : shop.name}
      onTitlePress={() => setIsSelecting(true)}
      scrolls={false}
      floating={floats ? addButton(t, book.kind) : undefined}
    >
      <LedgerList book={book} balances={balances} isBookEmpty={isBookEmpty} search={search} />
      {isSelecting && <BookSelector onClose={() => setIsSelecting(false)} />}
    </TabScreen>
  );
}

export function LedgerScreen() {
  useReopenInterruptedForm();
  // Another book starts afresh, and never shows the last one's rows while its own load.
  return <OpenBook key={useWorkspace().book.id} />;
}
