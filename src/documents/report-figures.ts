import type { TFunction } from 'i18next';

import type { CashTotals } from '@/data/cash/reads';
import type { PersonalReport, Report, ShopReport } from '@/data/reports/report';
import { ledgerTerms } from '@/i18n/ledger-terms';

import { categoryCharts } from './category-charts';
import { ledgerSums } from './ledger-sums';
import type { Sum } from './paper/parts';

export interface ReportSection {
  title: string;
  sums: Sum[];
  /** Draws a bar for each sum. */
  isChart?: boolean;
  note?: string;
}

/** What a report says, on the screen and on paper alike. */
interface ReportFigures {
  main: Sum;
  beside: Sum;
  sections: ReportSection[];
}

function netOf(t: TFunction, { inPaisa, outPaisa }: CashTotals): Sum {
  return { label: t('reports.net'), paisa: inPaisa - outPaisa, isTotal: true };
}

function shopFigures(t: TFunction, report: ShopReport): ReportFigures {
  const { cash, ledger, profitPaisa } = report;
  return {
    main:
      profitPaisa < 0
        ? { label: t('reports.loss'), paisa: -profitPaisa, tone: 'red' }
        : { label: t('reports.profit'), paisa: profitPaisa, tone: 'green' },
    beside: netOf(t, cash),
    sections: [
      {
        title: t('reports.profitParts'),
        isChart: true,
        sums: [
          { label: t('reports.sales'), paisa: report.salesPaisa, tone: 'green' },
          { label: t('reports.costOfGoods'), paisa: report.costPaisa },
          { label: t('reports.expenses'), paisa: report.expensesPaisa, tone: 'red' },
        ],
        note: t('reports.profitNote'),
      },
      {
        title: t('reports.credit'),
        sums: ledgerSums(ledger, ledgerTerms(t, 'ledger').entry).filter(
          ({ purpose, paisa }) => purpose === 'regular' || paisa > 0,
        ),
      },
      {
        title: t('reports.cash'),
        sums: [
          { label: t('reports.income'), paisa: cash.inPaisa, tone: 'green' },
          { label: t('reports.expense'), paisa: cash.outPaisa, tone: 'red' },
          netOf(t, cash),
        ],
      },
    ],
  };
}

function personalFigures(
  t: TFunction,
  { cash, ledger, categories }: PersonalReport,
): ReportFigures {
  return {
    main: { label: t('personal.spent'), paisa: cash.outPaisa, tone: 'red' },
    beside: { label: t('reports.income'), paisa: cash.inPaisa, tone: 'green' },
    sections: [
      {
        title: t('reports.loans'),
        sums: ledgerSums(ledger, ledgerTerms(t, 'personal').entry).filter(
          ({ purpose, paisa }) => purpose === 'regular' || purpose === 'debt' || paisa > 0,
        ),
        note: t('reports.loansNote'),
      },
      ...categoryCharts(t, categories).map((chart) => ({ ...chart, isChart: true })),
    ],
  };
}

export function reportFigures(t: TFunction, report: Report): ReportFigures {
  return report.kind === 'shop' ? shopFigures(t, report) : personalFigures(t, report);
}
