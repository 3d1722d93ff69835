import { workOutAmount } from '@bakinama/core/calculator/amount';
import {
  pressKey,
  resultText,
  startCalculator,
  type Calculator,
  type CalculatorKey,
} from '@bakinama/core/calculator/calculator';
import { evaluate } from '@bakinama/core/calculator/evaluate';
import { problemKey, type InputProblem } from '@bakinama/core/input/problems';
import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/feedback/Sheet';
import { FieldError } from '@/components/forms/FieldError';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { useWording } from '@/providers/WordingProvider';

import { Keypad } from './Keypad';
import { SumInput } from './SumInput';

const ROWS = [
  ['MC', 'MR', 'M−', 'M+'],
  ['clear', 'erase', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['00', '0', '.', '='],
] as const;

/** One row fewer, which leaves a small screen room for the display. */
const CRAMPED_ROWS = [
  ['MC', 'MR', 'M−', 'M+', 'clear'],
  ['7', '8', '9', '÷', 'erase'],
  ['4', '5', '6', '×', '%'],
  ['1', '2', '3', '−', '+'],
  ['00', '0', '.', '='],
] as const;

interface OutcomeProps {
  calculator: Calculator;
  /** Why "Use amount" was refused. */
  refusal: InputProblem | null;
}

/** The live result, and what it becomes as an amount if that differs. */
function Outcome({ calculator: { sum, shortened }, refusal }: OutcomeProps) {
  const { t, format } = useWording();
  if (refusal) return <FieldError messageKey={problemKey(refusal)} />;
  if (sum === '') return null;
  const result = evaluate(sum, shortened);
  if ('problem' in result) return <FieldError messageKey={problemKey(result.problem)} />;

  const text = format.digits(resultText(result.value));
  const amount = workOutAmount(sum, shortened);
  return (
    <>
      {'value' in amount && amount.value.isRounded && (
        <Text size="small" tone="muted" className="mr-auto">
          {t('calculator.rounded', { amount: format.money(amount.value.paisa) })}
        </Text>
      )}
      {text !== sum && <Text strong tone="link" className="shrink">{`= ${text}`}</Text>}
    </>
  );
}

export interface CalculatorSheetProps {
  /** What the calling field holds. */
  initial: string;
  /** Gets the result as it would be typed into that field. */
  onUse(amount: string): void;
  onClose(): void;
}

export function CalculatorSheet({ initial, onUse, onClose }: CalculatorSheetProps) {
  const { t, format } = useWording();
  const [calculator, setCalculator] = useState(() => startCalculator(initial));
  const isCramped = useIsCramped();
  const [refusedSum, setRefusedSum] = useState<string | null>(null);
  const { sum, memory, shortened } = calculator;
  const amount = workOutAmount(sum, shortened);

  function press(key: CalculatorKey) {
    setCalculator((current) => {
      const next = pressKey(current, key);
      return { ...next, sum: format.digits(next.sum) };
    });
  }

  function giveAmount() {
    if ('problem' in amount) return setRefusedSum(sum);
    onClose();
    onUse(format.typedAmount(amount.value.paisa));
  }

  return (
    <Sheet
      title={t('calculator.title')}
      onClose={onClose}
      footer={
        <View className="flex-1 gap-2">
          <Keypad rows={isCramped ? CRAMPED_ROWS : ROWS} onKey={press} />
          <Button label={t('calculator.useAmount')} onPress={giveAmount} />
        </View>
      }
    >
      <View className="min-h-28 justify-end rounded-control bg-page px-3 py-1">
        {memory && (
          <Text size="small" tone="muted" className="mb-auto">
            {t('calculator.memory', { value: format.digits(resultText(memory)) })}
          </Text>
        )}
        <SumInput
          label={t('calculator.sum')}
          value={sum}
          isSmall={isCramped}
          className="text-right"
          onChangeText={(typed) => setCalculator({ ...calculator, sum: typed, isResult: false })}
          onSubmitEditing={() => press('=')}
        />
        <View
          aria-live="polite"
          className="min-h-8 flex-row flex-wrap items-center justify-end gap-x-2"
        >
          <Outcome
            calculator={calculator}
            refusal={refusedSum === sum && 'problem' in amount ? amount.problem : null}
          />
        </View>
      </View>
    </Sheet>
  );
}
