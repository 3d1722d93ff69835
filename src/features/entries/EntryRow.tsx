import type { BookKind } from '@bakinama/core/records';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { LedgerLine, MarkedEntry } from '@/data/entries/reads';
import { useDayName } from '@/hooks/use-day-name';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

import { entryTone } from './kinds';

interface EntryCaptionProps {
  entry: MarkedEntry;
}

/** When an entry was made, its note and its marks, for under a row's title. */
export function EntryCaption({ entry }: EntryCaptionProps) {
  const { t, format } = useWording();
  const dayName = useDayName();
  return (
    <>
      <Text size="small" tone="muted" numberOfLines={2}>
        {`${dayName(entry.day)} · ${entry.note ?? format.time(entry.date)}`}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        {entry.invoiceId !== null && (
          <Badge icon="file-document-outline" label={t('entries.invoice')} />
        )}
        {entry.photoUrl !== null && <Badge icon="paperclip" label={t('entries.slip')} />}
        {entry.isEdited && <Badge icon="pencil-outline" label={t('entries.edited')} />}
      </View>
    </>
  );
}

interface EntryRowProps {
  entry: LedgerLine & { contactName?: string };
  bookKind: BookKind;
  /** For a list of many contacts' entries, whose amounts the closed eye hides. */
  showsContact?: boolean;
}

/** An entry with the balance that it left. A tap opens it. */
export function EntryRow({ entry, bookKind, showsContact }: EntryRowProps) {
  const terms = ledgerTerms(useWording().t, bookKind);
  const balance = entry.balanceAfterPaisa;
  const kind = terms.entry(entry);
  const name = showsContact ? entry.contactName : undefined;
  return (
    <Row
      isRuled
      testID="entry"
      title={name ?? kind}
      subtitle={name && kind}
      onPress={() => router.navigate(`/entries/${entry.id}`)}
      trailing={
        <>
          <Money paisa={entry.amountPaisa} tone={entryTone(entry.type)} isPrivate={showsContact} />
          <Text size="small" tone="muted" className="text-right">
            {`${balance < 0 ? terms.direction(balance) : terms.label('runningBalance')} `}
            <Money
              testID="running-balance"
              paisa={Math.abs(balance)}
              size="small"
              tone="muted"
              strong={false}
              isPrivate={showsContact}
            />
          </Text>
        </>
      }
    >
      <EntryCaption entry={entry} />
    </Row>
  );
}
