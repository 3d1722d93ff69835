import { useFormat } from '@/providers/WordingProvider';
import { usePreferences } from '@/stores/preferences';

import { Text, type TextProps } from './Text';

interface MoneyProps extends Omit<TextProps, 'children'> {
  paisa: number;
  /** Hidden while the eye is closed, from whoever stands at the counter. */
  isPrivate?: boolean;
}

/** An amount with its paisa drawn lighter. It is never cut, so let the row around it wrap. */
export function Money({ paisa, isPrivate, strong = true, ...props }: MoneyProps) {
  const parts = useFormat().moneyParts(paisa);
  const isHidden = usePreferences(({ hideAmounts }) => hideAmounts && isPrivate);
  if (isHidden)
    return (
      <Text strong={strong} {...props}>
        ৳ ••••
      </Text>
    );
  return (
    <Text strong={strong} {...props}>
      {parts.taka}
      <Text size={props.size} tone={props.tone}>
        {parts.paisa}
      </Text>
    </Text>
  );
}
