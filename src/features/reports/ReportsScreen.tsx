import { router } from 'expo-router';
import { useState } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { MenuSheet } from '@/components/feedback/MenuSheet';
import { PeriodPicker } from '@/components/forms/PeriodPicker';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { personalIssuer } from '@/data/reports/issuer';
import { readReport, type ReportScope } from '@/data/reports/report';
import { reportPaper } from '@/documents/report';
import { usePdf } from '@/features/documents/use-pdf';
import { TabScreen } from '@/features/shell/TabScreen';
import { usePeriod } from '@/hooks/use-period';
import { useSession, useSettings, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { useReport } from './queries';
import { ReportCards } from './ReportCards';

const choices = [
  { kind: 'shop', icon: 'storefront-outline' },
  { kind: 'personal', icon: 'account-heart-outline' },
] as const;

/** The open shop's figures for a period. Its owner can turn to the personal books instead. */
export function ReportsScreen() {
  const { t } = useWording();
  const { store } = useSession();
  const { shop, isPersonalOnly } = useWorkspace();
  const settings = useSettings();
  const [period, setPeriod] = usePeriod('month');
  const [chosen, setChosen] = useState<ReportScope>();
  const [isChoosing, setIsChoosing] = useState(false);

  const scope: ReportScope =
    chosen?.shopId === shop.id
      ? chosen
      : { kind: isPersonalOnly ? 'personal' : 'shop', shopId: shop.id };
  const issuer = scope.kind === 'shop' ? shop : personalIssuer(settings);
  const query = useReport(scope, period);
  const pdf = usePdf(async (wording) =>
    reportPaper(wording, await store.read((db) => readReport(db, scope, period)), issuer, period),
  );

  return (
    <TabScreen
      title={t('common.tabReports')}
      subtitle={scope.kind === 'shop' ? shop.name : t('books.personal')}
      onTitlePress={isPersonalOnly ? undefined : () => setIsChoosing(true)}
      actions={
        <IconButton
          icon="printer-outline"
          label={t('common.print')}
          disabled={pdf.isPrinting || pdf.isSharing}
          onPress={pdf.print}
        />
      }
      floating={{
        icon: 'share-variant-outline',
        label: t('reports.sharePdf'),
        isBusy: pdf.isSharing,
        disabled: pdf.isPrinting,
        onPress: pdf.share,
      }}
    >
      <PeriodPicker value={period} onChange={setPeriod} />
      <Loaded query={query}>{(report) => <ReportCards report={report} />}</Loaded>
      <Card holdsRows>
        <Row
          icon="download-outline"
          title={t('more.download')}
          mark="chevron-right"
          onPress={() => router.navigate('/records')}
        />
      </Card>
      {isChoosing && (
        <MenuSheet
          title={t('reports.choose')}
          onClose={() => setIsChoosing(false)}
          items={choices.map(({ kind, icon }) => ({
            icon,
            title: t(`reports.${kind}Report`),
            mark: kind === scope.kind ? 'check' : undefined,
            onPress: () => setChosen({ kind, shopId: shop.id }),
          }))}
        />
      )}
    </TabScreen>
  );
}
