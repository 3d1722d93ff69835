import { router } from 'expo-router';

import { MenuSheet, type MenuItem } from '@/components/feedback/MenuSheet';
import type { IconName } from '@/components/ui/Icon';
import type { ContactInBook } from '@/data/contacts/reads';
import type { EntryKind } from '@/data/entries/kinds';
import { canRemind } from '@/documents/messages/reminder';
import { useContactRemoval } from '@/features/contacts/use-contact-removal';
import { entryIcons, kindsFor } from '@/features/entries/kinds';
import { useCall, useReminder } from '@/features/messages/use-messages';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

import { openEntryForm } from './open-entry-form';

interface ContactMenuProps {
  contact: ContactInBook;
  onOpen(sheet: 'totals' | 'deleted'): void;
  onClose(): void;
}

export function ContactMenu({ contact, onOpen, onClose }: ContactMenuProps) {
  const { t, format } = useWording();
  const { share } = useReminder();
  const call = useCall();
  const removal = useContactRemoval(contact);
  const { id, phone, balancePaisa } = contact;

  function entryItem(kind: EntryKind, icon: IconName): MenuItem {
    const title = ledgerTerms(t, contact.bookKind).entry(kind);
    return { title, icon, onPress: () => openEntryForm(id, kind) };
  }
  const writeOff: EntryKind = {
    type: balancePaisa > 0 ? 'payment' : 'credit',
    purpose: 'writeOff',
  };

  return (
    <MenuSheet
      title={contact.name}
      onClose={onClose}
      items={[
        {
          title: t('entries.editDetails'),
          subtitle: [contact.address, contact.note].filter(Boolean).join('\n'),
          icon: 'account-edit-outline',
          onPress: () => router.navigate(`/contacts/${id}/edit`),
        },
        phone !== null && {
          title: t('dues.call'),
          subtitle: format.phone(phone),
          icon: 'phone-outline',
          onPress: () => call(phone),
        },
        canRemind(contact) && {
          title: t('messages.share'),
          icon: 'share-variant-outline',
          onPress: () => share(id),
        },
        { title: t('entries.totals'), icon: 'sigma', onPress: () => onOpen('totals') },
        ...kindsFor(contact).others.map((kind) => entryItem(kind, entryIcons[kind.type])),
        balancePaisa !== 0 && entryItem(writeOff, 'hand-heart-outline'),
        {
          title: t('entries.deletedEntries'),
          icon: 'delete-restore',
          onPress: () => onOpen('deleted'),
        },
        ...removal,
      ]}
    />
  );
}
