import { FigureLine } from '@/components/ui/FigureLine';
import { Panel } from '@/components/ui/Panel';
import type { DueTotal } from '@/data/dues/reads';
import { useWording } from '@/providers/WordingProvider';

interface DueSummaryProps {
  totals: DueTotal[];
}

/** A book's total for each side that has dues. */
export function DueSummary({ totals }: DueSummaryProps) {
  const { t } = useWording();
  const [first, second] = totals.map(({ side, count, paisa }) => (
    <FigureLine
      key={side}
      isPrivate
      isTotal={side === totals[0]?.side}
      testID={`due-${side}`}
      tone="onPanel"
      label={`${t(`dues.${side}`)} · ${t('dues.people', { count })}`}
      paisa={paisa}
    />
  ));
  return first ? <Panel strip={second}>{first}</Panel> : null;
}
