import type { DayRange } from '@bakinama/core/days';

import { readReport, reportTopics, type ReportScope } from '@/data/reports/report';
import { useRead } from '@/hooks/use-read';

export function useReport(scope: ReportScope, range: DayRange) {
  return useRead(
    { key: ['report', scope, range], topics: reportTopics, keepPrevious: true },
    (db) => readReport(db, scope, range),
  );
}
