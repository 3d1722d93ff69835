import type { Day } from '@bakinama/core/days';
import { useState } from 'react';

import { useDayName } from '@/hooks/use-day-name';

import { CalendarSheet } from './CalendarSheet';
import { PickerField } from './PickerField';

interface DayPickerProps {
  label: string;
  value: Day;
  onChange(day: Day): void;
  error?: string;
}

/** A field that opens the calendar. */
export function DayPicker({ label, error, ...calendar }: DayPickerProps) {
  const dayName = useDayName();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        text={dayName(calendar.value)}
        icon="calendar-outline"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CalendarSheet title={label} onClose={() => setIsOpen(false)} {...calendar} />}
    </>
  );
}
