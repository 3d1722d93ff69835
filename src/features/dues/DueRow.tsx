import type { BookKind } from '@bakinama/core/records';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Balance } from '@/components/ui/Balance';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { sideOf } from '@/data/dues/due';
import type { Contact } from '@/data/schema/ledger';
import { canRemind } from '@/documents/messages/reminder';
import { useTask } from '@/hooks/use-task';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useDevices, useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { useReminder } from '../messages/use-messages';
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
  const { messenger } = useDevices();
  const reminder = useReminder();
  const { id, phone } = contact;
  const [call] = useTask(() => phone && messenger.call(phone));
  const entry = settlingEntries[sideOf(contact)];
  return (
    <View className="flex-row flex-wrap gap-2">
      <IconButton
        variant="secondary"
        icon="phone-outline"
        label={t('dues.call')}
        disabled={!phone}
        onPress={call}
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
        variant={entry.type === 'payment' ? 'green' : 'primary'}
        label={ledgerTerms(t, bookKind).entry(entry)}
        onPress={() =>
          router.navigate({ pathname: '/contacts/[id]/entry', params: { id, ...entry } })
        }
        className="grow"
      />
    </View>
  );
}

export function DueRow({ contact, bookKind }: DueRowProps) {
  const { t, format } = useWording();
  const today = useToday();
  const { id, name, phone, address, nextPayDate } = contact;
  const number = phone ? format.phone(phone) : t('dues.noNumber');
  return (
    <View role="group" aria-label={name} testID="due-row" className="border-b border-line pb-3">
      <Row
        title={name}
        subtitle={address ? `${address} · ${number}` : number}
        leading={<Avatar name={name} photoUrl={contact.photoUrl} />}
        trailing={<Balance paisa={contact.balancePaisa} bookKind={bookKind} />}
        onPress={() => router.navigate(`/contacts/${id}`)}
      />
      <View className="flex-row flex-wrap gap-1 pb-2">
        {nextPayDate ? <PayDateBadge day={nextPayDate} /> : null}
        {contact.remindedOn === today && (
          <Badge tone="green" icon="check" label={t('dues.reminded')} />
        )}
      </View>
      <DueActions contact={contact} bookKind={bookKind} />
    </View>
  );
}
