import { useState } from 'react';
import { View } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { SearchBox } from '@/components/forms/SearchBox';
import { List } from '@/components/ui/List';
import type { ContactInBook } from '@/data/contacts/reads';
import { EntryRow } from '@/features/entries/EntryRow';
import { useContactEntrySearch } from '@/features/entries/queries';
import { useWording } from '@/providers/WordingProvider';

import { EntryList } from './EntryList';

interface EntrySearchProps {
  contact: ContactInBook;
}

function Matches({ contact, typed }: EntrySearchProps & { typed: string }) {
  const { t } = useWording();
  const query = useContactEntrySearch(contact.id, typed);
  return (
    <Loaded scrollable query={query}>
      {(found) => (
        <List
          key={typed}
          data={found}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <EntryRow entry={item} bookKind={contact.bookKind} />}
          onEndReached={query.loadMore}
          ListEmptyComponent={
            <Notice
              icon="magnify"
              title={t('common.nothingFound')}
              message={t('entries.searchHint')}
            />
          }
        />
      )}
    </Loaded>
  );
}

export function EntrySearch({ contact }: EntrySearchProps) {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  return (
    <>
      <View className="px-5 pb-1">
        <SearchBox autoFocus label={t('entries.searchBy')} value={typed} onChange={setTyped} />
      </View>
      {typed.trim() ? <Matches contact={contact} typed={typed} /> : <EntryList contact={contact} />}
    </>
  );
}
