import { router } from 'expo-router';
import { useRef } from 'react';

import { goBack } from '@/components/layout/go-back';
import { Button } from '@/components/ui/Button';
import { useTask } from '@/hooks/use-task';
import { useWording } from '@/providers/WordingProvider';

import type { EntryOfContact } from './queries';
import { useEntryActions } from './use-entry-actions';

/** What can be done to an entry as it stands: edit and delete, restore, or go to its invoice. */
export function EntryButtons({ entry, contact }: Omit<EntryOfContact, 'history'>) {
  const { t } = useWording();
  const actions = useEntryActions(contact);
  const isLeaving = useRef(false);
  // Delete turns into Restore under the thumb, and a second tap must not undo the first.
  const [finishWith] = useTask(async (action: keyof typeof actions) => {
    if (isLeaving.current) return;
    await actions[action](entry.id);
    isLeaving.current = true;
    goBack();
  });

  if (entry.invoiceId) {
    const open = () => router.navigate(`/invoices/${entry.invoiceId}`);
    return <Button label={t('entries.openInvoice')} onPress={open} className="flex-1" />;
  }
  if (entry.deleted) {
    const restore = () => finishWith('restore');
    return (
      <Button icon="restore" label={t('entries.restore')} onPress={restore} className="flex-1" />
    );
  }
  return (
    <>
      <Button
        variant="plainRed"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => finishWith('remove')}
        className="flex-1"
      />
      <Button
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => router.navigate(`/entries/${entry.id}/edit`)}
        className="flex-1"
      />
    </>
  );
}
