import {
  daysBetween,
  latestAllowedDay,
  periodAround,
  shiftDay,
  shiftMonth,
  weekdayOf,
  type Day,
} from '@bakinama/core/days';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { View } from 'react-native';

import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Stepper } from './Stepper';

export interface CalendarProps {
  value: Day | null;
  onChange(day: Day): void;
  /** The day from which a year ahead is counted, where the phone's clock is in doubt. */
  knownDay?: Day;
}

/** The month's days in rows of seven, with null where a week runs into another month. */
function weeksOf(month: Day): (Day | null)[][] {
  const { from, to } = periodAround('month', month);
  const cells = range(-weekdayOf(from), daysBetween(from, to) + 7 - weekdayOf(to))
    .map((offset) => shiftDay(from, offset))
    .map((day) => (day >= from && day <= to ? day : null));
  return chunk(cells, 7);
}

/** A month whose weeks start on Saturday. Days over a year ahead cannot be chosen. */
export function Calendar({ value, onChange, knownDay }: CalendarProps) {
  const { t, format } = useWording();
  const today = useToday();
  const [month, setMonth] = useState(value ?? today);
  const latest = latestAllowedDay(knownDay ?? today);
  const move = (months: number) => setMonth(shiftMonth(month, months));

  function renderDay(day: Day | null, column: number) {
    if (!day) return <View key={column} className="flex-1" />;
    const isChosen = day === value;
    const unchosenBox = day === today ? 'bg-sand' : '';
    return (
      <Touchable
        key={column}
        role="radio"
        aria-checked={isChosen}
        aria-label={format.day(day)}
        disabled={day > latest}
        onPress={() => onChange(day)}
        className={`min-h-12 flex-1 items-center justify-center rounded-full ${isChosen ? 'bg-brand' : unchosenBox}`}
      >
        <Text strong={isChosen} tone={isChosen ? 'onFill' : 'ink'}>
          {format.digits(Number(day.slice(8)))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className="-mx-3">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-double-left"
          label={t('common.previousYear')}
          onPress={() => move(-12)}
        />
        <View className="flex-1">
          <Stepper
            previousLabel={t('common.previousMonth')}
            nextLabel={t('common.nextMonth')}
            onStep={move}
          >
            <Text strong aria-live="polite" className="text-center">
              {format.month(month)}
            </Text>
          </Stepper>
        </View>
        <IconButton
          icon="chevron-double-right"
          label={t('common.nextYear')}
          onPress={() => move(12)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {format.weekdays.map((name) => (
          <Text key={name} size="small" tone="muted" className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={format.month(month)}>
        {weeksOf(month).map((week, row) => (
          <View key={row} className="flex-row">
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}
