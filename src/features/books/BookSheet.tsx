import { nameInput } from '@bakinama/core/input/fields';
import { bookKinds } from '@bakinama/core/records';
import { searchKey } from '@bakinama/core/search';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Sheet } from '@/components/feedback/Sheet';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { addBook, archiveObstacle, renameBook, setBookArchived } from '@/data/books';
import type { Book } from '@/data/schema/shops';
import { booksOfKind, type Workspace } from '@/data/workspace';
import { useAskToDiscard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { messageKey } from '@/i18n/wording';
import { useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

/** Two books of one name could not be told apart in a selector. */
function bookForm({ allBooks, shop }: Workspace, editedId: string | undefined) {
  return z
    .object({ name: nameInput, kind: z.enum(bookKinds) })
    .refine(
      ({ name, kind }) =>
        booksOfKind(allBooks, { kind, shopId: shop.id }).every(
          (book) => book.id === editedId || searchKey(book.name) !== searchKey(name),
        ),
      { path: ['name'], message: messageKey('books.nameTaken') },
    );
}

interface BookSheetProps {
  /** Left out for a new book. */
  book?: Book;
  onClose(): void;
}

function Archiving({ book, onClose }: Required<BookSheetProps>) {
  const { t } = useWording();
  const { store } = useSession();
  const obstacle = archiveObstacle(useWorkspace().allBooks, book);
  const [toggle] = useTask(async () => {
    await setBookArchived(store, book, !book.archived);
    if (!book.archived) showToast({ kind: 'success', message: t('books.archivedToast') });
    onClose();
  });
  if (obstacle && !book.archived)
    return (
      <Text size="small" tone="muted">
        {t(`books.${obstacle}`)}
      </Text>
    );
  return (
    <Button
      variant="secondary"
      icon="archive-outline"
      label={t(book.archived ? 'common.unarchive' : 'common.archive')}
      onPress={toggle}
    />
  );
}

export function BookSheet({ book, onClose }: BookSheetProps) {
  const { t } = useWording();
  const { store } = useSession();
  const workspace = useWorkspace();
  const askToDiscard = useAskToDiscard();
  const { shop, isPersonalOnly } = workspace;
  const form = useForm({
    resolver: zodResolver(bookForm(workspace, book?.id)),
    defaultValues: {
      name: book?.name ?? '',
      kind: book?.kind ?? (isPersonalOnly ? 'personal' : 'ledger'),
    },
  });
  const isNameTyped = form.formState.dirtyFields.name;

  const [submit] = useSubmit(form, async ({ name, kind }) => {
    await (book
      ? renameBook(store, book.id, name)
      : addBook(store, { shopId: shop.id, kind, name }));
    onClose();
  });

  async function close() {
    if (!isNameTyped || (await askToDiscard())) onClose();
  }

  const kinds = bookKinds.map((value) => ({ value, label: t(`books.${value}Kind`) }));
  return (
    <Sheet
      title={book?.name ?? t('books.add')}
      onClose={close}
      footer={<Button label={t('common.save')} onPress={submit} className="flex-1" />}
    >
      <TextField control={form.control} name="name" label={t('books.name')} />
      {!book && !isPersonalOnly && (
        <ChoiceField control={form.control} name="kind" label={t('books.kind')} options={kinds} />
      )}
      {book && <Archiving book={book} onClose={onClose} />}
    </Sheet>
  );
}
