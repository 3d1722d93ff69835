import type { BookKind } from '@bakinama/core/records';
import { router } from 'expo-router';

import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { LedgerLine } from '@/data/entries/reads';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

import { EntryCaption } from './EntryCaption';
import { entryTone } from './kinds';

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
