import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/providers/WordingProvider';

import { CalculatorSheet } from './CalculatorSheet';

/** A text field for taka, which the calculator can fill. */
export function AmountField<Typed extends FieldValues, Values>(
  props: TextFieldProps<Typed, Values>,
) {
  const { t } = useWording();
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const [isCalculating, setIsCalculating] = useState(false);
  function openCalculator() {
    Keyboard.dismiss();
    setIsCalculating(true);
  }
  return (
    <>
      <TextField
        inputMode="decimal"
        leading={<Text tone="muted">৳</Text>}
        trailing={
          <IconButton
            icon="calculator-variant-outline"
            label={t('calculator.title')}
            onPress={openCalculator}
          />
        }
        {...props}
      />
      {isCalculating && (
        <CalculatorSheet
          initial={props.value ?? value}
          onUse={onChange}
          onClose={() => setIsCalculating(false)}
        />
      )}
    </>
  );
}
