import { router, useLocalSearchParams } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { addContact } from '@/data/contacts/writes';
import type { Book } from '@/data/schema/shops';
import { useSubmit } from '@/hooks/use-submit';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import { AmountField } from '../calculator/AmountField';
import {
  addLabelKey,
  blankContact,
  newContactOf,
  soughtContact,
  startingValues,
  type ContactForm,
} from './contact-form';
import { ContactFields } from './ContactFields';
import { useContactForm } from './use-contact-form';
import { WithDraft, type FormStart } from './WithDraft';

function OpeningFields({ form: { control }, book }: { form: ContactForm; book: Book }) {
  const { t } = useWording();
  const { value, onChange } = useController({ control, name: 'openingSide' }).field;
  const sides = (['owesYou', 'youOwe'] as const).map((side) => ({
    value: side,
    label: t(`terms.${side}`),
  }));
  return (
    <View className="gap-1">
      <AmountField
        control={control}
        name="opening"
        label={t(book.kind === 'personal' ? 'contacts.openingLoan' : 'contacts.opening')}
        placeholder={t('common.optional')}
      />
      <Choices
        label={t('contacts.openingSide')}
        options={sides}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

function NewContactForm({ book, ...start }: FormStart & { book: Book }) {
  const { t, format } = useWording();
  const { form, keeper, allowLeaving } = useContactForm(start);
  const role = useWatch({ control: form.control, name: 'role' });

  const [save] = useSubmit(form, async (values, stay?: () => void) => {
    const id = await addContact(keeper.store, newContactOf(values, book.id));
    if (!stay) {
      allowLeaving();
      return router.replace(`/contacts/${id}`);
    }

    const { name, opening, openingSide } = values;
    showToast({
      kind: 'success',
      message: t('contacts.added', { name }),
      detail: opening > 0 ? `${t(`terms.${openingSide}`)} ${format.money(opening)}` : undefined,
    });
    stay();
    return 'stay';
  });

  async function saveAndAddNext() {
    let isSaved = false;
    await save(() => (isSaved = true));
    if (!isSaved) return;
    // Reset during its submit, the form would count as submitted and fault each first keystroke.
    form.reset(startingValues({ ...blankContact, role }, null), { keepFieldsRef: true });
    form.setFocus('name');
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
        <OpeningFields form={form} book={book} />
      </ContactFields>
    </Screen>
  );
}

/** Adds a contact to the open book. `sought` is what a search did not find. */
export function NewContactScreen() {
  const { t } = useWording();
  const { book } = useWorkspace();
  const { sought = '' } = useLocalSearchParams<{ sought?: string }>();
  return (
    <WithDraft
      title={t(addLabelKey(book.kind))}
      draftKey={`newContact:${book.id}:${sought}`}
      opened={soughtContact(String(sought))}
    >
      {(start) => <NewContactForm book={book} {...start} />}
    </WithDraft>
  );
}
