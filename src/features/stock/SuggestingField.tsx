import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { Choices } from '@/components/ui/Choices';

interface SuggestingFieldProps<Typed extends FieldValues, Values> extends TextFieldProps<
  Typed,
  Values
> {
  suggestions: string[];
}

/** A text field over chips that fill it with the usual answers. */
export function SuggestingField<Typed extends FieldValues, Values>({
  suggestions,
  ...props
}: SuggestingFieldProps<Typed, Values>) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const options = suggestions.map((text) => ({ value: text, label: text }));
  return (
    <View className="gap-1">
      <TextField {...props} />
      <Choices scrolls label={props.label} options={options} value={value} onChange={onChange} />
    </View>
  );
}
