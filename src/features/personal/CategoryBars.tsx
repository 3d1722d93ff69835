import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CategoryTotal } from '@/data/cash/reads';
import { categoryCharts } from '@/documents/category-charts';
import { useWording } from '@/providers/WordingProvider';

interface CategoryBarsProps {
  totals: CategoryTotal[];
}

/** A card of bars for spending and one for income, each only if it has any. */
export function CategoryBars({ totals }: CategoryBarsProps) {
  const { t } = useWording();
  return categoryCharts(t, totals).map(({ direction, title, sums }) => (
    <Card key={direction} testID={`bars-${direction}`}>
      <Text role="heading" strong>
        {title}
      </Text>
      <BarChart bars={sums.map(({ tone, ...sum }) => ({ ...sum, fill: tone }))} />
    </Card>
  ));
}
