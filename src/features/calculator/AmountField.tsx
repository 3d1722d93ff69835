import { useController, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';

import { CalculatorButton } from './CalculatorButton';

/** A text field for taka, which the calculator can fill. */
export function AmountField<Typed extends FieldValues, Values>(
  props: TextFieldProps<Typed, Values>,
) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  return (
    <TextField
      inputMode="decimal"
      leading={<Text tone="muted">৳</Text>}
      trailing={<CalculatorButton initial={props.value ?? value} onUse={onChange} />}
      {...props}
    />
  );
}
