import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { List } from '@/components/ui/List';
import type { ContactInBook } from '@/data/contacts/reads';
import type { LedgerLine } from '@/data/entries/reads';
import { EntryRow } from '@/features/entries/EntryRow';
import { useEntries } from '@/features/entries/queries';
import { useWording } from '@/providers/WordingProvider';
import { useFeedback } from '@/stores/feedback';

/** So few rows are drawn from the top, which keeps them in reading order. */
const SHORT_LIST = 5;

interface EntryListProps {
  contact: ContactInBook;
}

interface LinesProps extends EntryListProps {
  newestFirst: LedgerLine[];
  loadOlder(): void;
}

function Lines({ contact, newestFirst, loadOlder }: LinesProps) {
  const list = useRef<FlashListRef<LedgerLine>>(null);
  const lines = useMemo(() => [...newestFirst].reverse(), [newestFirst]);
  const [firstShown] = useState(lines.length > SHORT_LIST ? lines.length - 1 : undefined);
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();

  // The entry that a toast tells of stays in view, also when the toast shortens the list.
  const subjectId = useFeedback(({ toast }) => toast?.subjectId);
  const index = lines.findIndex(({ id }) => id === subjectId);
  const toReveal = isFocused && index >= 0 ? subjectId : undefined;
  const reveal = useEffectEvent(async () => {
    await list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    // The first scroll goes by estimated heights, and can stop short of the last row's end.
    if (index === lines.length - 1) list.current?.scrollToEnd();
  });
  useEffect(() => {
    if (toReveal) void reveal();
  }, [toReveal, height]);

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <List
        ref={list}
        data={lines}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryRow entry={item} bookKind={contact.bookKind} />}
        initialScrollIndex={firstShown}
        onLoad={() => list.current?.scrollToEnd({ animated: false })}
        maintainVisibleContentPosition={{ autoscrollToBottomThreshold: 0.1 }}
        onStartReached={loadOlder}
        onStartReachedThreshold={2}
        contentContainerStyle={{ paddingBottom: 8 }}
      />
    </View>
  );
}

/** A contact's entries as in a paper book: the oldest on top, open at the newest. */
export function EntryList({ contact }: EntryListProps) {
  const { t } = useWording();
  const query = useEntries(contact.id);
  return (
    <Loaded query={query}>
      {(lines) =>
        lines.length === 0 ? (
          <ScrollView tabIndex={0} contentContainerClassName="grow">
            <Notice
              icon="book-open-outline"
              title={t('entries.empty')}
              message={t('entries.emptyHint')}
            />
          </ScrollView>
        ) : (
          <Lines contact={contact} newestFirst={lines} loadOlder={query.loadMore} />
        )
      }
    </Loaded>
  );
}
