import { router } from 'expo-router';

import type { MenuItem } from '@/components/feedback/MenuSheet';
import { standingOf } from '@/data/contacts/conditions';
import {
  archiveContact,
  deleteContact,
  unarchiveContact,
  undoDeleteContact,
} from '@/data/contacts/writes';
import type { Contact } from '@/data/schema/ledger';
import { useTask } from '@/hooks/use-task';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { ask, showToast } from '@/stores/feedback';

/** The ways to take a contact out of the list, or bring it back, that apply to it now. */
export function useContactRemoval(contact: Contact, beforeLeaving?: () => unknown): MenuItem[] {
  const { t } = useWording();
  const { store } = useSession();
  const { id, name } = contact;

  async function leave(message: string, undo: typeof unarchiveContact) {
    await beforeLeaving?.();
    router.dismissTo('/');
    const actions = [{ label: t('common.undo'), onPress: () => undo(store, id) }];
    showToast({ kind: 'success', message, actions });
  }

  const [remove] = useTask(async () => {
    if (await deleteContact(store, id))
      await leave(t('contacts.deleted', { name }), undoDeleteContact);
    else showToast({ kind: 'failure', message: t('contacts.notSettled') });
  });

  const [archive] = useTask(async () => {
    const isConfirmed = await ask({
      title: t('contacts.archiveTitle'),
      message: `${t('contacts.notSettled')} ${t('contacts.archiveMessage')}`,
      confirmLabel: t('common.archive'),
    });
    if (!isConfirmed) return;
    await archiveContact(store, id);
    await leave(t('contacts.archived', { name }), unarchiveContact);
  });

  const [bringBack] = useTask(async () => {
    await unarchiveContact(store, id);
    showToast({ kind: 'success', message: t('contacts.unarchived', { name }) });
  });

  const standing = standingOf(contact);
  const items: MenuItem[] = [];
  if (standing !== 'listed') {
    items.push({
      title: t('common.unarchive'),
      icon: 'archive-arrow-up-outline',
      onPress: bringBack,
    });
  }
  if (contact.balancePaisa === 0 && standing !== 'deleted') {
    items.push({
      title: t('common.delete'),
      icon: 'trash-can-outline',
      tone: 'red',
      onPress: remove,
    });
  }
  if (contact.balancePaisa !== 0 && standing === 'listed') {
    items.push({
      title: t('common.archive'),
      icon: 'archive-arrow-down-outline',
      onPress: archive,
    });
  }
  return items;
}
