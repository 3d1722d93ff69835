import { MAX_AMOUNT_PAISA } from '@bakinama/core/limits';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { FigureLine } from '@/components/ui/FigureLine';
import { Money } from '@/components/ui/Money';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { Report } from '@/data/reports/report';
import { reportFigures, type ReportSection } from '@/documents/report-figures';
import { NoRecords } from '@/features/documents/NoRecords';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { useWording } from '@/providers/WordingProvider';

function SectionCard({ title, sums, isChart, note }: ReportSection) {
  return (
    <Card role="group" aria-label={title}>
      <Text role="heading" strong>
        {title}
      </Text>
      {isChart ? (
        <BarChart bars={sums.map(({ label, paisa, tone }) => ({ label, paisa, fill: tone }))} />
      ) : (
        sums.map(({ label, paisa, tone, isTotal }) => (
          <FigureLine key={label} isPrivate {...{ label, paisa, tone, isTotal }} />
        ))
      )}
      {note ? (
        <Text size="small" tone="muted" className="pt-1">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

interface ReportCardsProps {
  report: Report;
}

export function ReportCards({ report }: ReportCardsProps) {
  const { t } = useWording();
  const { main, beside, sections } = reportFigures(t, report);
  const size = useIsCramped() || main.paisa > MAX_AMOUNT_PAISA ? 'title' : 'hero';
  const isEmpty = sections.every(({ sums }) => sums.every(({ paisa }) => paisa === 0));
  return (
    <>
      <Panel
        strip={
          <FigureLine
            isPrivate
            tone="onPanel"
            testID="report-beside"
            label={beside.label}
            paisa={beside.paisa}
          />
        }
      >
        <Text size="small" tone="onPanel">
          {main.label}
        </Text>
        <Money isPrivate testID="report-main" size={size} tone="onPanel" paisa={main.paisa} />
      </Panel>
      {isEmpty ? (
        <NoRecords />
      ) : (
        sections.map((section) => <SectionCard key={section.title} {...section} />)
      )}
    </>
  );
}
