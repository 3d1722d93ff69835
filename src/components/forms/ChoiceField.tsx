import { useController, type FieldValues } from 'react-hook-form';

import { Choices, type Choice } from '../ui/Choices';
import { Field, type Bound } from './Field';

interface ChoiceFieldProps<Typed extends FieldValues, Values> extends Bound<Typed, Values> {
  options: readonly Choice<string>[];
}

export function ChoiceField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  options,
}: ChoiceFieldProps<Typed, Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Choices label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
