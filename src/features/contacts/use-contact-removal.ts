import { compact } from 'es-toolkit/array';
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

/** The way to bring an archived or deleted contact back to the list. A listed one has none. */
export function useContactReturn(contact: Contact): MenuItem | null {
  const { t } = useWording();
  const { store } = useSession();
  const [bringBack] = useTask(async () => {
    await unarchiveContact(store, contact.id);
    showToast({ kind: 'success', message: t('contacts.unarchived', { name: contact.name }) });
  });
  const standing = standingOf(contact);
  if (standing === 'listed') return null;
  const title = t(standing === 'archived' ? 'common.unarchive' : 'entries.restore');
  return { title, icon: 'archive-arrow-up-outline', onPress: bringBack };
}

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
    const isDeleted = await deleteContact(store, id);
    if (!isDeleted) return showToast({ kind: 'failure', message: t('contacts.notSettled') });
    await leave(t('contacts.deleted', { name }), undoDeleteContact);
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

  const standing = standingOf(contact);
  const isSettled = contact.balancePaisa === 0;
  return compact<MenuItem | false | null>([
    useContactReturn(contact),
    isSettled &&
      standing !== 'deleted' && {
        title: t('common.delete'),
        icon: 'trash-can-outline',
        tone: 'red',
        onPress: remove,
      },
    !isSettled &&
      standing === 'listed' && {
        title: t('common.archive'),
        icon: 'archive-arrow-down-outline',
        onPress: archive,
      },
  ]);
}
