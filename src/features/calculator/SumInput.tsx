import { TextInput, type TextInputProps } from 'react-native';

import { MAX_TEXT_SCALE } from '@/components/ui/Text';
import { useFormat } from '@/providers/WordingProvider';
import { useColors } from '@/theme/colors';

const LONG_SUM = 12;

export interface SumInputProps extends Pick<
  TextInputProps,
  'onChangeText' | 'onFocus' | 'onSubmitEditing' | 'autoFocus'
> {
  label: string;
  value: string;
  isSmall?: boolean;
  className?: string;
}

/**
 * The text box that a keypad types into. It calls up no soft keyboard, yet takes pasted text and a
 * hardware keyboard, and it wraps so that all of a long sum stays in view.
 */
export function SumInput({ label, isSmall, className = '', ...props }: SumInputProps) {
  const colors = useColors();
  const usualSize = isSmall ? 'text-title' : 'text-hero';
  const size = props.value.length > LONG_SUM ? 'text-heading' : usualSize;
  return (
    <TextInput
      multiline
      blurOnSubmit
      aria-label={label}
      inputMode="none"
      autoCorrect={false}
      scrollEnabled={false}
      placeholder={useFormat().digits(0)}
      placeholderTextColor={colors.field}
      cursorColor={colors.brand}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={`p-0 font-strong text-ink web:outline-none web:[field-sizing:content] ${size} ${className}`}
      {...props}
    />
  );
}
