import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { addContact } from '@/data/contacts/writes';
import type { Book } from '@/data/schema/shops';
import { DraftScreen } from '@/features/shell/DraftScreen';
import { useSubmit } from '@/hooks/use-submit';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import {
  addLabelKey,
  blankContact,
  newContactOf,
  newValues,
  openingSideOf,
  soughtContact,
  type ContactDraft,
} from './contact-form';
import { ContactFields } from './ContactFields';
import { OpeningFields } from './OpeningFields';
import { useContactForm } from './use-contact-form';

interface NewContactFormProps {
  book: Book;
  draftKey: string;
  start: ContactDraft;
}

function NewContactForm({ book, draftKey, start }: NewContactFormProps) {
  const { t, format } = useWording();
  const { form, keeper, hasChanges, allowLeaving } = useContactForm(draftKey, start);
  const role = useWatch({ control: form.control, name: 'role' });
  const [hasAdded, setHasAdded] = useState(false);

  const [save] = useSubmit(form, async (values, stay?: () => void) => {
    const id = await addContact(keeper.store, newContactOf(values, book.id));
    if (!stay) {
      allowLeaving();
      return router.replace(`/contacts/${id}`);
    }

    const balance = `${t(`terms.${openingSideOf(values)}`)} ${format.money(values.opening)}`;
    showToast({
      kind: 'success',
      message: t('contacts.added', { name: values.name }),
      detail: values.opening > 0 ? balance : undefined,
    });
    stay();
    return 'stay';
  });

  async function saveAndAddNext() {
    // The second half of a double tap would fault the blank form that the first half left.
    if (hasAdded && !hasChanges) return form.setFocus('name');
    let isSaved = false;
    await save(() => (isSaved = true));
    if (!isSaved) return;
    // Reset during its submit, the form would count as submitted and fault each first keystroke.
    form.reset(newValues({ ...blankContact, role }), { keepFieldsRef: true });
    form.setFocus('name');
    setHasAdded(true);
  }

  return (
    <Screen
      title={t(addLabelKey(book.kind, role))}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('contacts.saveAndNext')}
            onPress={saveAndAddNext}
            className="shrink grow"
          />
          <Button label={t('common.save')} onPress={() => save()} className="grow" />
        </>
      }
    >
      <ContactFields
        form={form}
        bookId={book.id}
        bookKind={book.kind}
        nextField="opening"
        keepDraft={keeper.keepNow}
      >
        <OpeningFields control={form.control} bookKind={book.kind} />
      </ContactFields>
    </Screen>
  );
}

/** Adds a contact to the open book. `sought` is what a search did not find. */
export function NewContactScreen() {
  const { t } = useWording();
  const { book } = useWorkspace();
  const { sought = '' } = useLocalSearchParams<{ sought?: string }>();
  const draftKey = `newContact:${book.id}:${sought}`;
  const opened = soughtContact(String(sought));
  return (
    <DraftScreen<ContactDraft> title={t(addLabelKey(book.kind))} draftKey={draftKey}>
      {(draft) => (
        <NewContactForm book={book} draftKey={draftKey} start={newValues(opened, draft)} />
      )}
    </DraftScreen>
  );
}
