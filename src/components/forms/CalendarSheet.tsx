import { shiftDay, type Day } from '@bakinama/core/days';

import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { Sheet } from '../feedback/Sheet';
import { Choices } from '../ui/Choices';
import { Calendar, type CalendarProps } from './Calendar';

interface CalendarSheetProps extends CalendarProps {
  title: string;
  onClose(): void;
}

/** Picks the day on which something happened, and closes. */
export function CalendarSheet({ title, value, onChange, knownDay, onClose }: CalendarSheetProps) {
  const { t } = useWording();
  const today = useToday();
  const shortcuts = [
    { value: today, label: t('common.today') },
    { value: shiftDay(today, -1), label: t('common.yesterday') },
  ];
  function choose(day: Day) {
    onClose();
    onChange(day);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Choices label={title} options={shortcuts} value={value} onChange={choose} />
      <Calendar value={value} knownDay={knownDay} onChange={choose} />
    </Sheet>
  );
}
