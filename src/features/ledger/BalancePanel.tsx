import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Money } from '@/components/ui/Money';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { BookBalances } from '@/data/contacts/totals';
import type { Book } from '@/data/schema/shops';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';
import { toggleAmounts, usePreferences } from '@/stores/preferences';

import { DuesListSheet } from '../documents/DuesListSheet';
import { TotalsSheet } from '../entries/TotalsSheet';

interface BalancePanelProps {
  book: Book;
  balances: BookBalances | undefined;
}

/** What the book will get and what it owes, side by side and never netted. */
export function BalancePanel({ book, balances }: BalancePanelProps) {
  const { t } = useWording();
  const isHidden = usePreferences(({ hideAmounts }) => hideAmounts);
  const [sheet, setSheet] = useState<'totals' | 'pdf' | null>(null);
  const close = () => setSheet(null);

  function figure(side: 'receivable' | 'payable', size: 'title' | 'body') {
    const look = { size, tone: 'onPanel', className: 'my-auto' } as const;
    return (
      <View>
        <Text size="small" tone="onPanel">
          {ledgerTerms(t, book.kind).label(side)}
        </Text>
        {balances ? (
          <Money isPrivate testID={side} paisa={balances[`${side}Paisa`]} {...look} />
        ) : (
          <Text {...look}>…</Text>
        )}
      </View>
    );
  }

  return (
    <>
      <Panel
        strip={
          <View className="-mx-3 -my-2 flex-row items-center">
            <View className="flex-1 flex-row flex-wrap">
              <Button
                variant="onPanel"
                icon="poll"
                label={t('ledger.totals')}
                onPress={() => setSheet('totals')}
              />
              <Button
                variant="onPanel"
                icon="file-document-outline"
                label={t('ledger.pdf')}
                onPress={() => setSheet('pdf')}
              />
            </View>
            <IconButton
              variant="onPanel"
              icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
              label={t(isHidden ? 'ledger.showAmounts' : 'ledger.hideAmounts')}
              onPress={toggleAmounts}
            />
          </View>
        }
      >
        <View className="flex-row flex-wrap justify-between gap-x-4">
          {figure('receivable', 'title')}
          {figure('payable', book.kind === 'personal' ? 'title' : 'body')}
        </View>
      </Panel>
      {sheet === 'totals' && (
        <TotalsSheet scope={{ bookIds: [book.id] }} bookKind={book.kind} onClose={close} />
      )}
      {sheet === 'pdf' && <DuesListSheet book={book} onClose={close} />}
    </>
  );
}
