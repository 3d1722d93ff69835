import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Sheet } from '@/components/feedback/Sheet';
import { Chip } from '@/components/ui/Chip';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import type { ContactInBook } from '@/data/contacts/reads';
import { EntryCaption } from '@/features/entries/EntryCaption';
import { entryText } from '@/features/entries/phrases';
import { useDeletedEntries } from '@/features/entries/queries';
import { useEntryActions } from '@/features/entries/use-entry-actions';
import { useTask } from '@/hooks/use-task';
import { useWording } from '@/providers/WordingProvider';

interface DeletedEntriesSheetProps {
  contact: ContactInBook;
  onClose(): void;
}

export function DeletedEntriesSheet({ contact, onClose }: DeletedEntriesSheetProps) {
  const wording = useWording();
  const { t } = wording;
  const query = useDeletedEntries(contact.id);
  const actions = useEntryActions(contact);
  // Staying open would move the next entry's button under the thumb.
  const [restore] = useTask(async (id: string) => {
    await actions.restore(id);
    onClose();
  });
  return (
    <Sheet title={t('entries.deletedEntries')} onClose={onClose} scrolls={false}>
      <Loaded scrollable query={query}>
        {(entries) => (
          <List
            data={entries}
            keyExtractor={({ id }) => id}
            onEndReached={query.loadMore}
            ListEmptyComponent={
              <Notice icon="trash-can-outline" title={t('entries.noneDeleted')} />
            }
            renderItem={({ item }) => (
              <Row
                isRuled
                testID="deleted-entry"
                title={entryText(wording, contact.bookKind, item)}
                trailing={
                  item.invoiceId === null && (
                    <Chip label={t('entries.restore')} onPress={() => restore(item.id)} />
                  )
                }
              >
                <EntryCaption entry={item} />
              </Row>
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
