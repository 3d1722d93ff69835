import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Money } from '@/components/ui/Money';
import { Panel } from '@/components/ui/Panel';
import { Text, type TextProps } from '@/components/ui/Text';
import type { BookBalances } from '@/data/contacts/totals';
import type { Book } from '@/data/schema/shops';
import { DuesListSheet } from '@/features/documents/DuesListSheet';
import { TotalsSheet } from '@/features/entries/TotalsSheet';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';
import { toggleAmounts, usePreferences } from '@/stores/preferences';

interface BalancePanelProps {
  book: Book;
  balances: BookBalances | undefined;
}

/** What the book will get and what it owes, each on its own tone and never netted. */
export function BalancePanel({ book, balances }: BalancePanelProps) {
  const { t } = useWording();
  const isHidden = usePreferences(({ hideAmounts }) => hideAmounts);
  const isCramped = useIsCramped();
  const [sheet, setSheet] = useState<'totals' | 'pdf' | null>(null);
  const close = () => setSheet(null);

  function figure(side: 'receivable' | 'payable', size: TextProps['size']) {
    return (
      <>
        <Text size="small" tone="onPanel">
          {ledgerTerms(t, book.kind).label(side)}
        </Text>
        {balances ? (
          <Money
            isPrivate
            testID={side}
            paisa={balances[`${side}Paisa`]}
            size={size}
            tone="onPanel"
          />
        ) : (
          <Text size={size} tone="onPanel">
            …
          </Text>
        )}
      </>
    );
  }

  return (
    <>
      <Panel
        strip={
          <View className="-my-2 -mr-3 flex-row items-center">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              {figure('payable', isCramped ? 'small' : 'body')}
            </View>
            <IconButton
              variant="onPanel"
              icon="poll"
              label={t('ledger.totals')}
              onPress={() => setSheet('totals')}
            />
            <IconButton
              variant="onPanel"
              icon="file-pdf-box"
              label={t('ledger.pdf')}
              onPress={() => setSheet('pdf')}
            />
          </View>
        }
      >
        {figure('receivable', 'title')}
        <View className="absolute right-1 top-0">
          <IconButton
            variant="onPanel"
            icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
            label={t(isHidden ? 'ledger.showAmounts' : 'ledger.hideAmounts')}
            onPress={toggleAmounts}
          />
        </View>
      </Panel>
      {sheet === 'totals' && (
        <TotalsSheet scope={{ bookIds: [book.id] }} bookKind={book.kind} onClose={close} />
      )}
      {sheet === 'pdf' && <DuesListSheet book={book} onClose={close} />}
    </>
  );
}
