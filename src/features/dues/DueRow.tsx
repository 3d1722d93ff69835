import type { BookKind } from '@bakinama/core/records';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { sideOf } from '@/data/dues/due';
import type { Contact } from '@/data/schema/ledger';
import { canRemind } from '@/documents/messages/reminder';
import { ContactRow } from '@/features/contacts/ContactRow';
import { entryTone } from '@/features/entries/kinds';
import { useCall, useReminder } from '@/features/messages/use-messages';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { PayDateBadge } from './PayDateBadge';

const settlingEntries = {
  toGet: { type: 'payment', purpose: 'regular' },
  toPay: { type: 'credit', purpose: 'debt' },
} as const;

interface DueRowProps {
  contact: Contact;
  bookKind: BookKind;
}

function DueActions({ contact, bookKind }: DueRowProps) {
  const { t } = useWording();
  const call = useCall();
  const reminder = useReminder();
  const { id, phone } = contact;
  const entry = settlingEntries[sideOf(contact)];
  return (
    <View className="flex-row flex-wrap gap-2">
      <IconButton
        variant="secondary"
        icon="phone-outline"
        label={t('dues.call')}
        disabled={!phone}
        onPress={() => phone && call(phone)}
      />
      {canRemind(contact) && (
        <>
          <IconButton
            variant="secondary"
            icon="message-text-outline"
            label={t(bookKind === 'personal' ? 'messages.personalSms' : 'messages.sms')}
            disabled={!phone}
            onPress={() => reminder.sms(id)}
          />
          <IconButton
            variant="secondary"
            icon="share-variant-outline"
            label={t('messages.share')}
            onPress={() => reminder.share(id)}
          />
        </>
      )}
      <Button
        variant={entryTone(entry.type)}
        label={ledgerTerms(t, bookKind).entry(entry)}
        onPress={() =>
          router.navigate({ pathname: '/contacts/[id]/entry', params: { id, ...entry } })
        }
        className="grow"
      />
    </View>
  );
}

export const DueRow = memo(function DueRow({ contact, bookKind }: DueRowProps) {
  const { t } = useWording();
  const today = useToday();
  const { nextPayDate } = contact;
  // A second date beside the days overdue would be read as the payment date.
  const withoutActivity = { ...contact, lastEntryDay: null };
  return (
    <View
      role="group"
      aria-label={contact.name}
      testID="due-row"
      className="gap-2 border-b border-line pb-3"
    >
      <View>
        <ContactRow isFound isRuled={false} contact={withoutActivity} bookKind={bookKind} />
        <View className="-mt-1 flex-row flex-wrap gap-1">
          {nextPayDate !== null && nextPayDate < today && <PayDateBadge day={nextPayDate} />}
          {!contact.phone && <Badge icon="phone-off-outline" label={t('dues.noNumber')} />}
          {contact.remindedOn === today && (
            <Badge tone="green" icon="check" label={t('dues.reminded')} />
          )}
        </View>
      </View>
      <DueActions contact={contact} bookKind={bookKind} />
    </View>
  );
});
