import type { PropsWithChildren } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { FieldError } from './FieldError';

/** What ties a field to a form. */
export interface Bound<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>;
  name: FieldPath<Typed>;
  label: string;
}

interface FieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  /** The key of the error's message. */
  error?: string;
}

export const FIELD_BOX = 'min-h-12 flex-row items-center rounded-control border bg-card';

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps) {
  return (
    <View className="gap-1">
      <Text size="small" tone="muted">
        {label}
      </Text>
      {children}
      <FieldError messageKey={error} />
      {hint && !error ? (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
