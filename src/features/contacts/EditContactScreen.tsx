import { router, useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { ContactInBook } from '@/data/contacts/reads';
import { updateContact } from '@/data/contacts/writes';
import { DraftScreen } from '@/features/shell/DraftScreen';
import { RecordScreen } from '@/features/shell/RecordScreen';
import { useSubmit } from '@/hooks/use-submit';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import { editedValues, patchOf, typedContact, type ContactDraft } from './contact-form';
import { ContactFields } from './ContactFields';
import { useContact } from './queries';
import { useContactForm } from './use-contact-form';
import { useContactRemoval } from './use-contact-removal';

interface EditContactFormProps {
  contact: ContactInBook;
  draftKey: string;
  draft: ContactDraft | null;
}

function EditContactForm({ contact, draftKey, draft }: EditContactFormProps) {
  const { t, format } = useWording();
  const start = editedValues(typedContact(contact, format), draft);
  const { form, keeper, allowLeaving } = useContactForm(draftKey, start);
  const removals = useContactRemoval(contact, () => {
    allowLeaving();
    return keeper.discard();
  });

  const [save] = useSubmit(form, async (values) => {
    await updateContact(keeper.store, contact.id, patchOf(values, form.getValues()));
    allowLeaving();
    router.dismissTo(`/contacts/${contact.id}`);
    showToast({ kind: 'success', message: t('common.saved') });
  });

  return (
    <Screen
      title={t('contacts.editTitle')}
      footer={<Button label={t('common.save')} onPress={save} className="flex-1" />}
    >
      <ContactFields
        form={form}
        bookId={contact.bookId}
        bookKind={contact.bookKind}
        exceptId={contact.id}
        keepDraft={keeper.keepNow}
      />
      <Card holdsRows className="mt-2">
        {removals.map((item) => (
          <Row key={item.title} {...item} />
        ))}
      </Card>
    </Screen>
  );
}

export function EditContactScreen() {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('contacts.editTitle');
  const draftKey = `contact:${id}`;
  return (
    <RecordScreen title={title} query={useContact(id)}>
      {(contact) => (
        <DraftScreen<ContactDraft> title={title} draftKey={draftKey}>
          {(draft) => <EditContactForm contact={contact} draftKey={draftKey} draft={draft} />}
        </DraftScreen>
      )}
    </RecordScreen>
  );
}
