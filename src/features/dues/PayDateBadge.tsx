import { daysBetween, type Day } from '@bakinama/core/days';

import { Badge } from '@/components/ui/Badge';
import { useDayName } from '@/hooks/use-day-name';
import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

interface PayDateBadgeProps {
  day: Day;
}

/** A payment date, or in red how long ago it passed. */
export function PayDateBadge({ day }: PayDateBadgeProps) {
  const { t } = useWording();
  const dayName = useDayName();
  const count = daysBetween(day, useToday());
  return count > 0 ? (
    <Badge tone="red" icon="calendar-alert" label={t('dues.overdue', { count })} />
  ) : (
    <Badge icon="calendar-outline" label={dayName(day)} />
  );
}
