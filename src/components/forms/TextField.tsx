import { useController, type FieldValues } from 'react-hook-form';

import { Field, type Bound } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps<Typed extends FieldValues, Values>
  extends Bound<Typed, Values>, Omit<InputProps, 'ref'> {
  hint?: string;
}

export function TextField<Typed extends FieldValues, Values>({
  control,
  name,
  hint,
  ...input
}: TextFieldProps<Typed, Values>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={input.label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        value={value}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}
