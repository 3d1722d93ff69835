import { View, type ViewProps } from 'react-native';

import { layers } from '@/theme/layers';

interface CardProps extends ViewProps {
  /** For a card of rows, which bring their own vertical padding. */
  holdsRows?: boolean;
}

export function Card({ holdsRows, className = '', ...props }: CardProps) {
  const inner = holdsRows ? 'py-1' : 'gap-2 py-4';
  return (
    <View
      style={layers.card}
      className={`rounded-card border border-line bg-card px-4 ${inner} ${className}`}
      {...props}
    />
  );
}
