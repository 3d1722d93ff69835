import { useState } from 'react';

import { Sheet } from '@/components/feedback/Sheet';
import { Stepper } from '@/components/forms/Stepper';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/providers/WordingProvider';

import { useTimeName } from './use-time-name';

const USUAL_TIMES = ['07:00', '09:00', '11:00', '14:00', '17:00', '20:00'];
const STEP_MINUTES = 30;

/** Counts in UTC, where every day has the same hours, and wraps at midnight. */
function shiftTime(time: string, minutes: number): string {
  const instant = Date.parse(`2000-01-01T${time}Z`) + minutes * 60_000;
  return new Date(instant).toISOString().slice(11, 16);
}

interface TimeSheetProps {
  /** `HH:mm` */
  value: string;
  onSave(time: string): unknown;
  onClose(): void;
}

export function TimeSheet({ value, onSave, onClose }: TimeSheetProps) {
  const { t } = useWording();
  const timeName = useTimeName();
  const [time, setTime] = useState(value);
  return (
    <Sheet
      title={t('reminders.time')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => onSave(time)} className="flex-1" />}
    >
      <Stepper
        previousLabel={t('reminders.earlier')}
        nextLabel={t('reminders.later')}
        onStep={(steps) => setTime(shiftTime(time, steps * STEP_MINUTES))}
      >
        <Text strong size="title" aria-live="polite" className="text-center">
          {timeName(time)}
        </Text>
      </Stepper>
      <Choices
        label={t('reminders.time')}
        options={USUAL_TIMES.map((usual) => ({ value: usual, label: timeName(usual) }))}
        value={time}
        onChange={setTime}
      />
    </Sheet>
  );
}
