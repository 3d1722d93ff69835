import { useIsFocused } from 'expo-router';
import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { FlatList } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import type { ContactInBook } from '@/data/contacts/reads';
import type { LedgerLine } from '@/data/entries/reads';
import { EntryRow } from '@/features/entries/EntryRow';
import { useEntries } from '@/features/entries/queries';
import { useWording } from '@/providers/WordingProvider';
import { useFeedback } from '@/stores/feedback';

/** How much shows of the row after a revealed one, as a sign that the list goes on. */
const PEEK = 32;

const Line = memo(EntryRow);

interface EntryListProps {
  contact: ContactInBook;
}

interface LinesProps extends EntryListProps {
  newestFirst: LedgerLine[];
  loadOlder(): void;
}

/**
 * An inverted list measures from its bottom, so an older page or a toast never moves the rows in
 * view. FlashList cannot invert, and jumps when a page arrives above it during a scroll.
 */
function Lines({ contact, newestFirst, loadOlder }: LinesProps) {
  const list = useRef<FlatList<LedgerLine>>(null);
  const isSeeking = useRef(false);
  const isFocused = useIsFocused();
  const subjectId = useFeedback(({ toast }) => toast?.subjectId);
  const index = isFocused ? newestFirst.findIndex(({ id }) => id === subjectId) : -1;

  /** Brings the entry that the toast tells of into view. */
  function reveal() {
    isSeeking.current = false;
    if (index === 0) list.current?.scrollToOffset({ offset: 0, animated: false });
    if (index > 0) list.current?.scrollToIndex({ index, viewOffset: PEEK, animated: false });
  }
  const onSubject = useEffectEvent(reveal);
  useEffect(() => onSubject(), [index, subjectId]);

  /** A row that is not drawn yet is approached, and looked for again once more rows are. */
  function seek({ averageItemLength }: { averageItemLength: number }) {
    isSeeking.current = true;
    list.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={newestFirst}
      renderItem={({ item }) => <Line entry={item} bookKind={contact.bookKind} />}
      windowSize={7}
      onEndReached={() => isFocused && loadOlder()}
      onEndReachedThreshold={2}
      onScrollToIndexFailed={seek}
      onLayout={reveal}
      onContentSizeChange={() => isSeeking.current && reveal()}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow justify-end px-5 pt-2"
    />
  );
}

/** A contact's entries as in a paper book: the oldest on top, open at the newest. */
export function EntryList({ contact }: EntryListProps) {
  const { t } = useWording();
  const query = useEntries(contact.id);
  return (
    <Loaded scrollable query={query}>
      {(lines) =>
        lines.length === 0 ? (
          <Notice
            scrollable
            icon="book-open-outline"
            title={t('entries.empty')}
            message={t('entries.emptyHint')}
          />
        ) : (
          <Lines contact={contact} newestFirst={lines} loadOlder={query.loadMore} />
        )
      }
    </Loaded>
  );
}
