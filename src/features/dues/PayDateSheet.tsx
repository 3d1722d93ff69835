import { periodAround, shiftDay, type Day } from '@bakinama/core/days';
import type { BookKind } from '@bakinama/core/records';
import { uniqBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';

import { Sheet } from '@/components/feedback/Sheet';
import { Calendar } from '@/components/forms/Calendar';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { useAskPermission } from '@/features/reminders/permission';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

interface PayDateSheetProps {
  value: Day | null;
  bookKind: BookKind;
  /** Null clears the date. */
  onChange(day: Day | null): unknown;
  onClose(): void;
}

/** Picks the day on which money is to be paid, and closes. */
export function PayDateSheet({ value, bookKind, onChange, onClose }: PayDateSheetProps) {
  const { t } = useWording();
  const today = useToday();
  const askPermission = useAskPermission();
  const title = ledgerTerms(t, bookKind).label('payDate');
  const thisMonth = periodAround('month', today);
  const shortcuts = uniqBy(
    [
      { value: today, label: t('common.today') },
      { value: shiftDay(today, 1), label: t('common.tomorrow') },
      { value: shiftDay(today, 7), label: t('dues.inAWeek') },
      { value: shiftDay(thisMonth.to, 1), label: t('dues.nextMonth') },
    ],
    (shortcut) => shortcut.value,
  );

  function choose(day: Day | null) {
    onClose();
    onChange(day);
    // The date holds whatever the answer is, and Due today says when reminders are off.
    if (day) askPermission().catch(noop);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        value ? (
          <Button
            variant="secondary"
            icon="calendar-remove-outline"
            label={t('dues.clearDate')}
            onPress={() => choose(null)}
            className="flex-1"
          />
        ) : null
      }
    >
      <Choices label={title} options={shortcuts} value={value} onChange={choose} />
      {/* An old date would open the calendar on a month that is over. */}
      <Calendar value={value && value >= thisMonth.from ? value : null} onChange={choose} />
    </Sheet>
  );
}
