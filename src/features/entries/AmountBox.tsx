import { readAmountOrSum } from '@bakinama/core/calculator/amount';
import { problemKey } from '@bakinama/core/input/problems';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { Text } from '@/components/ui/Text';
import { SumInput, type SumInputProps } from '@/features/calculator/SumInput';
import { useWording } from '@/providers/WordingProvider';

import type { EntryFormState } from './entry-form';

export type AmountName = 'amount' | 'paidNow';

interface AmountBoxProps extends Omit<SumInputProps, 'value' | 'onChangeText'> {
  control: EntryFormState['control'];
  name: AmountName;
  /** The keypad types here. */
  isActive: boolean;
  button: ReactNode;
}

/** An amount or a sum, with its result or its fault shown as it is typed. */
export function AmountBox({ control, name, isActive, button, ...input }: AmountBoxProps) {
  const { t, format } = useWording();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const text = value ?? '';
  const reading = readAmountOrSum(text);
  const sum = 'value' in reading && reading.value.isSum ? reading.value : null;
  const error =
    'problem' in reading && text !== '' ? problemKey(reading.problem) : fieldState.error?.message;
  const border = isActive ? 'border-brand' : 'border-line';

  return (
    <View>
      <View
        className={`flex-row items-center rounded-control border-2 bg-card pl-3 ${error ? 'border-red' : border}`}
      >
        <View className="flex-1">
          <View className="min-h-8 flex-row flex-wrap items-center gap-x-2 pt-1">
            <Text size="small" tone="muted">
              {input.label}
            </Text>
            {sum && (
              <Text strong tone="link" testID={`${name}-result`} className="ml-auto shrink">
                {sum.isRounded
                  ? t('calculator.rounded', { amount: format.money(sum.paisa) })
                  : `= ${format.money(sum.paisa)}`}
              </Text>
            )}
          </View>
          <View className="flex-row items-center gap-1">
            <Text size="title" tone="muted">
              ৳
            </Text>
            <SumInput
              autoFocus={text === ''}
              value={text}
              onChangeText={onChange}
              className="min-w-0 flex-1"
              {...input}
            />
          </View>
        </View>
        {button}
      </View>
      <FieldError messageKey={error} />
    </View>
  );
}
