import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useReceiptMessage } from '@/features/messages/use-messages';
import { RecordScreen } from '@/features/shell/RecordScreen';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { useTask } from '@/hooks/use-task';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

import { EntryButtons } from './EntryButtons';
import { EntryHistory } from './EntryHistory';
import { entryTone } from './kinds';
import { balanceText } from './phrases';
import { useEntry, type EntryOfContact } from './queries';
import { SlipButton } from './SlipButton';

export function EntryDetail({ entry, history, contact }: EntryOfContact) {
  const wording = useWording();
  const { t, format } = wording;
  const openReceipt = useReceiptMessage();
  const [sendReceipt] = useTask(() => openReceipt(contact.id, [entry]));
  const isCramped = useIsCramped();
  const terms = ledgerTerms(t, contact.bookKind);
  const balance = balanceText(wording, contact.bookKind, entry.balanceAfterPaisa);
  return (
    <Screen
      title={terms.entry(entry)}
      subtitle={contact.name}
      actions={
        !entry.deleted && (
          <IconButton
            icon="message-text-outline"
            label={t('messages.sendReceipt')}
            onPress={sendReceipt}
          />
        )
      }
      footer={<EntryButtons entry={entry} contact={contact} />}
    >
      {entry.deleted ? (
        <Banner tone="red" icon="trash-can-outline" message={t('entries.isDeleted')} />
      ) : (
        entry.invoiceId !== null && <Banner message={t('entries.fromInvoice')} />
      )}
      <Card>
        <View>
          <Money
            size={isCramped ? 'title' : 'hero'}
            paisa={entry.amountPaisa}
            tone={entry.deleted ? 'muted' : entryTone(entry.type)}
          />
          <Text tone="muted">{`${format.day(entry.day)} · ${format.time(entry.date)}`}</Text>
          {!entry.deleted && <Text tone="muted">{`${t('entries.balanceAfter')}: ${balance}`}</Text>}
        </View>
        {entry.note ? <Text selectable>{entry.note}</Text> : null}
        {entry.photoUrl ? (
          <SlipButton url={entry.photoUrl} label={t('entries.slip')} shape="large" />
        ) : null}
      </Card>
      <Card holdsRows>
        <Row
          icon="book-open-outline"
          title={t('entries.openAccount')}
          subtitle={balanceText(wording, contact.bookKind, contact.balancePaisa)}
          mark="chevron-right"
          onPress={() => router.dismissTo(`/contacts/${contact.id}`)}
        />
      </Card>
      <EntryHistory history={history} bookKind={contact.bookKind} />
    </Screen>
  );
}

export function EntryScreen() {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('entries.entry')} query={useEntry(id)}>
      {(found) => <EntryDetail {...found} />}
    </RecordScreen>
  );
}
