import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useTask } from './use-task';

/**
 * Validates a form and saves it once: a tap that lands while the screen is closing does nothing.
 * `save` returns `'stay'` when the form remains in use, and gets the arguments of the call.
 */
export function useSubmit<Typed extends FieldValues, Values, Args extends unknown[] = []>(
  form: UseFormReturn<Typed, unknown, Values>,
  save: (values: Values, ...args: Args) => Promise<'stay' | void> | 'stay' | void,
) {
  const isDone = useRef(false);
  return useTask((...args: Args) =>
    form.handleSubmit(async (values) => {
      if (!isDone.current) isDone.current = (await save(values, ...args)) !== 'stay';
    })(),
  );
}
