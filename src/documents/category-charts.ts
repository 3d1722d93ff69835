import type { TFunction } from 'i18next';

import type { CategoryTotal } from '@/data/cash/reads';
import { categoryName } from '@/i18n/category-name';

const charts = [
  { direction: 'out', title: 'personal.spendingByCategory', tone: 'red' },
  { direction: 'in', title: 'personal.incomeByCategory', tone: 'green' },
] as const;

/** A chart of spending and one of income, each only if it has any. */
export function categoryCharts(t: TFunction, totals: CategoryTotal[]) {
  return charts
    .map(({ direction, title, tone }) => ({
      direction,
      title: t(title),
      sums: totals
        .filter((total) => total.direction === direction)
        .map(({ category, paisa }) => ({ label: categoryName(t, category), paisa, tone })),
    }))
    .filter(({ sums }) => sums.length > 0);
}
