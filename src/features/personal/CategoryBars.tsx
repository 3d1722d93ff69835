import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CategoryTotal } from '@/data/cash/reads';
import { categoryName } from '@/i18n/category-name';
import { useWording } from '@/providers/WordingProvider';

const charts = [
  { direction: 'out', title: 'personal.spendingByCategory', fill: 'red' },
  { direction: 'in', title: 'personal.incomeByCategory', fill: 'green' },
] as const;

interface CategoryBarsProps {
  totals: CategoryTotal[];
}

/** A card of bars for spending and one for income, each only if it has any. */
export function CategoryBars({ totals }: CategoryBarsProps) {
  const { t } = useWording();
  return charts.map(({ direction, title, fill }) => {
    const bars = totals
      .filter((total) => total.direction === direction)
      .map(({ category, paisa }) => ({ label: categoryName(t, category), paisa, fill }));
    if (bars.length === 0) return null;
    return (
      <Card key={direction} testID={`bars-${direction}`}>
        <Text role="heading" strong>
          {t(title)}
        </Text>
        <BarChart bars={bars} />
      </Card>
    );
  });
}
