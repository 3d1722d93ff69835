import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Loaded, type Loadable } from '@/components/feedback/Loaded';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { BookBalances } from '@/data/contacts/totals';
import type { Book } from '@/data/schema/shops';
import { ContactRow } from '@/features/contacts/ContactRow';
import { DueCard } from '@/features/dues/DueCard';
import { PayDateBadge } from '@/features/dues/PayDateBadge';
import { EntryRow } from '@/features/entries/EntryRow';
import { useBookEntrySearch } from '@/features/entries/queries';
import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { ArchivedRow } from './ArchivedRow';
import { BalancePanel } from './BalancePanel';
import { EmptyList } from './EmptyList';
import { listItems, type ListItem } from './list-items';
import { ListControls, type ListView } from './ListControls';
import { useLedgerContacts } from './queries';
import type { Search } from './use-search';

const everyone: ListView = { sort: 'recent', filter: 'all' };

interface LedgerListProps {
  book: Book;
  balances: Loadable<BookBalances>;
  isBookEmpty: boolean;
  search: Search;
}

/** One list serves browsing and searching, so the search box in its header is never remounted. */
export function LedgerList({ book, balances, isBookEmpty, search }: LedgerListProps) {
  const { t } = useWording();
  const { isOpen, typed, settled } = search;
  const [chosenView, setView] = useState(everyone);
  const [unfoldedFor, setUnfoldedFor] = useState<string | null>(null);
  const view = isOpen ? everyone : chosenView;
  const contacts = useLedgerContacts({ bookId: book.id, ...view, today: useToday() }, typed);
  const entries = useBookEntrySearch(book.id, settled);

  const list = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [isOpen, typed, view.filter]);

  const items = listItems({
    contacts: contacts.data ?? [],
    hasMoreContacts: contacts.hasMore,
    entries: (typed && entries.data) || [],
    showsEveryone: unfoldedFor === typed,
  });
  const failed = [balances, contacts, entries].find(({ error }) => error);
  const showsSummary = !isOpen && !failed;
  // "Nothing found" waits until the entries have been searched too.
  const isRead = contacts.data && entries.data && (!typed || settled === typed);
  const whole = { ...balances, data: isRead || items.length > 0 ? balances.data : undefined };

  function renderItem({ item }: { item: ListItem }) {
    switch (item.kind) {
      case 'contact': {
        const overdueSince = view.filter === 'overdue' && item.contact.nextPayDate;
        return (
          <ContactRow contact={item.contact} bookKind={book.kind} isFound={typed !== ''}>
            {overdueSince ? <PayDateBadge day={overdueSince} /> : null}
          </ContactRow>
        );
      }
      case 'moreContacts':
        return (
          <Button
            variant="plain"
            label={t('contacts.showAll')}
            onPress={() => setUnfoldedFor(typed)}
          />
        );
      case 'entriesTitle':
        return <SectionTitle>{t('ledger.entries')}</SectionTitle>;
      case 'entry':
        return <EntryRow entry={item.entry} bookKind={book.kind} showsContact />;
    }
  }

  function renderEnd(figures: BookBalances) {
    const shared = { bookKind: book.kind, filter: view.filter };
    return (
      <>
        {items.length === 0 && <EmptyList {...shared} isBookEmpty={isBookEmpty} typed={typed} />}
        {!isOpen && !contacts.hasMore && (
          <ArchivedRow
            {...shared}
            balances={figures}
            onPress={() => setView({ ...view, filter: 'archived' })}
          />
        )}
      </>
    );
  }

  return (
    <List
      ref={list}
      data={failed ? [] : items}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      onEndReached={items.at(-1)?.kind === 'entry' ? entries.loadMore : contacts.loadMore}
      ListHeaderComponent={
        <View className={isBookEmpty ? 'pb-4' : 'gap-2'}>
          {showsSummary && <BalancePanel book={book} balances={balances.data} />}
          {showsSummary && !isBookEmpty && <DueCard />}
          {(isOpen || !isBookEmpty) && (
            <ListControls
              search={search}
              view={view}
              onChange={(change) => setView({ ...view, ...change })}
            />
          )}
        </View>
      }
      ListFooterComponent={
        <Loaded query={failed ? { ...failed, data: undefined } : whole}>{renderEnd}</Loaded>
      }
    />
  );
}
