import type { InvoiceKind } from '@bakinama/core/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { Choices } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ListedInvoice } from '@/data/invoices/reads';
import { useDayName } from '@/hooks/use-day-name';
import { cashPartyName } from '@/i18n/invoice-terms';
import { useWording } from '@/providers/WordingProvider';

import { NewInvoiceButtons } from './NewInvoiceButtons';
import { useInvoices } from './queries';

function InvoiceRow({ invoice }: { invoice: ListedInvoice }) {
  const { t } = useWording();
  const dayName = useDayName();
  const { kind, totalPaisa } = invoice;
  const amount =
    invoice.status === 'deleted' ? (
      <>
        <Money paisa={totalPaisa} strong={false} tone="muted" className="line-through" />
        <View>
          <Badge tone="red" label={t('invoices.deleted')} />
        </View>
      </>
    ) : (
      <>
        <Money paisa={totalPaisa} />
        <Text size="small" tone="muted">
          {t(`invoices.${kind}`)}
        </Text>
      </>
    );
  return (
    <Row
      isRuled
      title={invoice.contactName ?? cashPartyName(t, kind)}
      subtitle={`${invoice.number} · ${dayName(invoice.day)}`}
      trailing={amount}
      onPress={() => router.navigate(`/invoices/${invoice.id}`)}
    />
  );
}

export function InvoiceListScreen() {
  const { t } = useWording();
  const [filter, setFilter] = useState<InvoiceKind | 'all'>('all');
  const invoices = useInvoices(filter === 'all' ? undefined : filter);
  const filters = [
    { value: 'all', label: t('invoices.all') },
    { value: 'sale', label: t('invoices.sales') },
    { value: 'purchase', label: t('invoices.purchases') },
  ] as const;
  return (
    <Screen title={t('invoices.title')} scrolls={false} footer={<NewInvoiceButtons />}>
      <View className="px-5">
        <Choices
          scrolls
          label={t('invoices.kind')}
          options={filters}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <Loaded scrollable query={invoices}>
        {(items) =>
          items.length === 0 ? (
            <Notice
              scrollable
              icon="receipt-text-outline"
              title={t('invoices.empty')}
              message={t('invoices.emptyHint')}
            />
          ) : (
            <List
              key={filter}
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <InvoiceRow invoice={item} />}
              onEndReached={invoices.loadMore}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
