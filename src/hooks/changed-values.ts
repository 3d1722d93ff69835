import { pickBy } from 'es-toolkit/object';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Only the fields that the user changed, so that saving never undoes an edit pulled meanwhile. */
export function changedValues<Typed extends FieldValues, Values extends FieldValues>(
  form: UseFormReturn<Typed, unknown, Values>,
  values: Values,
): Partial<Values> {
  const typed: FieldValues = form.getValues();
  const initial: FieldValues = form.formState.defaultValues ?? {};
  return pickBy(values, (_value, field) => typed[String(field)] !== initial[String(field)]);
}
