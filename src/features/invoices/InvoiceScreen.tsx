import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureLine } from '@/components/ui/FigureLine';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { deleteInvoice } from '@/data/invoices/delete';
import type { FullInvoice } from '@/data/invoices/reads';
import { invoicePaper } from '@/documents/invoice';
import { invoiceReceipt } from '@/documents/receipt/invoice-receipt';
import { usePdf } from '@/features/documents/use-pdf';
import { PrintSheet } from '@/features/printer/PrintSheet';
import { usePrintJob } from '@/features/printer/use-print-job';
import { RecordScreen } from '@/features/shell/RecordScreen';
import { useTask } from '@/hooks/use-task';
import { invoiceTitle, partyLabel, totalLines } from '@/i18n/invoice-terms';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { ask, dismissToast } from '@/stores/feedback';

import { LineRow } from './LineRow';
import { useInvoice } from './queries';

interface InvoiceProps {
  invoice: FullInvoice;
}

function InvoiceCard({ invoice }: InvoiceProps) {
  const { t, format } = useWording();
  const { contact } = invoice;
  return (
    <Card holdsRows>
      <Text size="small" tone="muted" className="pt-2">
        {format.day(invoice.day)}, {format.time(invoice.date)}
      </Text>
      {contact && (
        <Row
          isRuled
          leading={<Avatar name={contact.name} photoUrl={contact.photoUrl} />}
          title={contact.name}
          subtitle={partyLabel(t, invoice.kind)}
          mark="chevron-right"
          onPress={() => router.navigate(`/contacts/${contact.id}`)}
        />
      )}
      {invoice.lines.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      <View className="gap-1 py-3">
        {totalLines(t, invoice).map(({ key, ...figure }) => (
          <FigureLine
            key={key}
            {...figure}
            tone={key === 'due' ? 'red' : 'ink'}
            testID={`invoice-${key}`}
          />
        ))}
      </View>
    </Card>
  );
}

function InvoiceDetail({ invoice }: InvoiceProps) {
  const wording = useWording();
  const { t } = wording;
  const { store } = useSession();
  const pdf = usePdf(() => invoicePaper(wording, invoice));
  const job = usePrintJob(() => invoiceReceipt(wording, invoice));

  const [remove] = useTask(async () => {
    dismissToast();
    const isConfirmed = await ask({
      title: t('invoices.deleteTitle', { number: invoice.number }),
      message: t('invoices.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteInvoice(store, invoice.id);
  });

  const isActive = invoice.status === 'active';
  const actions = (
    <>
      <IconButton
        icon="printer-outline"
        label={t('invoices.standardPrint')}
        disabled={pdf.isPrinting}
        onPress={pdf.print}
      />
      {isActive && (
        <IconButton
          icon="trash-can-outline"
          variant="plainRed"
          label={t('invoices.delete')}
          onPress={remove}
        />
      )}
    </>
  );
  const buttons = (
    <>
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('invoices.sharePdf')}
        isBusy={pdf.isSharing}
        onPress={pdf.share}
        className="shrink grow"
      />
      {isActive && (
        <Button
          icon="printer-pos-outline"
          label={t('invoices.thermalPrint')}
          isBusy={job.isRunning}
          onPress={job.start}
          className="shrink grow"
        />
      )}
    </>
  );
  return (
    <Screen
      title={invoice.number}
      subtitle={invoiceTitle(t, invoice.kind)}
      actions={actions}
      footer={buttons}
      toastTakesRoom
    >
      {!isActive && (
        <Banner tone="red" icon="trash-can-outline" message={t('invoices.deletedNotice')} />
      )}
      <InvoiceCard invoice={invoice} />
      <PrintSheet job={job} onSharePdf={pdf.share} />
    </Screen>
  );
}

export function InvoiceScreen() {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('invoices.invoice')} query={useInvoice(id)}>
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </RecordScreen>
  );
}
