import { periodAround, shiftPeriod, type Period, type PeriodKind } from '@bakinama/core/days';
import { useState } from 'react';
import { View } from 'react-native';

import { useDayName } from '@/hooks/use-day-name';
import { periodName } from '@/i18n/period-name';
import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { Choices } from '../ui/Choices';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CalendarSheet } from './CalendarSheet';
import { DayPicker } from './DayPicker';
import { Stepper } from './Stepper';

const kindLabels = {
  day: 'common.day',
  month: 'common.month',
  year: 'common.year',
  all: 'common.allTime',
  custom: 'common.customRange',
} as const;

interface PeriodProps {
  value: Period;
  onChange(period: Period): void;
}

/** Moving one end past the other takes it along, so the range is never backwards. */
function RangeEnds({ value, onChange }: PeriodProps) {
  const { t } = useWording();
  const { kind, from, to } = value;
  return (
    <View className="flex-row flex-wrap gap-2 pb-1">
      <View className="grow basis-32">
        <DayPicker
          label={t('common.from')}
          value={from}
          onChange={(day) => onChange({ kind, from: day, to: day > to ? day : to })}
        />
      </View>
      <View className="grow basis-32">
        <DayPicker
          label={t('common.to')}
          value={to}
          onChange={(day) => onChange({ kind, from: day < from ? day : from, to: day })}
        />
      </View>
    </View>
  );
}

function PeriodStepper({ value, onChange }: PeriodProps) {
  const wording = useWording();
  const { t } = wording;
  const dayName = useDayName();
  const name = value.kind === 'day' ? dayName(value.from) : periodName(wording, value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Stepper
      previousLabel={t('common.previous')}
      nextLabel={t('common.next')}
      onStep={(steps) => onChange(shiftPeriod(value, steps))}
    >
      <Touchable
        aria-label={name}
        onPress={() => setIsOpen(true)}
        className="-mx-2 min-h-12 justify-center"
      >
        <Text strong tone="link" className="text-center">
          {name}
        </Text>
      </Touchable>
      {isOpen && (
        <CalendarSheet
          title={t('common.date')}
          value={value.from}
          onChange={(day) => onChange(periodAround(value.kind, day))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Stepper>
  );
}

interface PeriodPickerProps extends PeriodProps {
  kinds?: PeriodKind[];
}

/** Chips for the kind of period, over the way to choose which one. Keep its value in `usePeriod`. */
export function PeriodPicker({
  kinds = ['day', 'month', 'year', 'all', 'custom'],
  ...period
}: PeriodPickerProps) {
  const { t } = useWording();
  const today = useToday();
  const { kind, from, to } = period.value;
  const anchor = from <= today && today <= to ? today : from;
  const fitsOneLine = kinds.length <= 2;
  return (
    <View className={fitsOneLine ? '-mr-3 flex-row flex-wrap' : ''}>
      <Choices
        scrolls={!fitsOneLine}
        label={t('common.period')}
        options={kinds.map((value) => ({ value, label: t(kindLabels[value]) }))}
        value={kind}
        onChange={(chosen) => period.onChange(periodAround(chosen, anchor))}
      />
      <View className={fitsOneLine ? 'grow basis-48' : ''}>
        {kind === 'custom' ? (
          <RangeEnds {...period} />
        ) : (
          kind !== 'all' && <PeriodStepper {...period} />
        )}
      </View>
    </View>
  );
}
