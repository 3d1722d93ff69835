import type { ContactRole } from '@bakinama/core/records';
import { tidy } from '@bakinama/core/text';
import { useState } from 'react';
import { View } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Sheet } from '@/components/feedback/Sheet';
import { SearchBox } from '@/components/forms/SearchBox';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { addLabelKey, soughtContact } from './contact-form';
import { ContactRow } from './ContactRow';
import { useContactSearch } from './queries';
import { QuickContactSheet, type ChosenContact } from './QuickContactSheet';

interface ContactChooserProps {
  /** What a contact that is added here becomes. */
  role: ContactRole;
  onChoose(contact: ChosenContact): void;
  onClose(): void;
}

/** Finds a contact in the open shop's ledgers, or adds one, and closes. */
export function ContactChooser({ role, onChoose, onClose }: ContactChooserProps) {
  const { t } = useWording();
  const { ledgerBooks, book } = useWorkspace();
  const ledgers = ledgerBooks.filter(({ kind, archived }) => kind === 'ledger' && !archived);
  const home = ledgers.find(({ id }) => id === book.id) ?? ledgers[0];
  const [text, setText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const typed = tidy(text);
  const found = useContactSearch(
    ledgers.map(({ id }) => id),
    typed,
  );

  function choose({ id, name }: ChosenContact) {
    onClose();
    onChoose({ id, name });
  }

  function otherBookName(bookId: string) {
    const other = ledgers.find((ledger) => ledger !== home && ledger.id === bookId);
    return other && <Badge icon="notebook-outline" label={other.name} />;
  }

  if (isAdding && home) {
    return (
      <QuickContactSheet
        bookId={home.id}
        opened={{ ...soughtContact(typed), role }}
        onChoose={choose}
        onClose={() => setIsAdding(false)}
      />
    );
  }
  return (
    <Sheet
      title={t(role === 'supplier' ? 'contacts.chooseSupplier' : 'contacts.chooseCustomer')}
      onClose={onClose}
      scrolls={false}
      footer={
        home && (
          <Button
            variant="secondary"
            icon="account-plus-outline"
            label={t(addLabelKey('ledger', role))}
            onPress={() => setIsAdding(true)}
            className="flex-1"
          />
        )
      }
    >
      <View className="px-5 pb-1">
        <SearchBox label={t('contacts.search')} value={text} onChange={setText} />
      </View>
      <Loaded scrollable query={found}>
        {(contacts) => (
          <List
            key={typed}
            data={contacts}
            keyExtractor={({ id }) => id}
            onEndReached={found.loadMore}
            renderItem={({ item }) => (
              <ContactRow contact={item} bookKind="ledger" isFound onPress={() => choose(item)}>
                {otherBookName(item.bookId)}
              </ContactRow>
            )}
            ListEmptyComponent={
              <Notice
                icon="account-search-outline"
                title={t(typed ? 'common.nothingFound' : 'ledger.nobody')}
              />
            }
          />
        )}
      </Loaded>
    </Sheet>
  );
}
