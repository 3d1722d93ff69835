import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '@/theme/colors';

import { MAX_TEXT_SCALE } from '../ui/Text';
import { FIELD_BOX } from './Field';

export interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  onFocusChange?(isFocused: boolean): void;
  ref?: Ref<TextInput>;
}

/** The bare text box. Its label is for screen readers; `TextField` also shows it. */
export function Input({
  label,
  leading,
  trailing,
  isInvalid,
  onFocusChange,
  ...props
}: InputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  function changeFocus(focused: boolean) {
    setIsFocused(focused);
    onFocusChange?.(focused);
  }

  const border = isFocused ? 'border-ink' : 'border-field';
  return (
    <View className={`${FIELD_BOX} ${isInvalid ? 'border-red' : border}`}>
      {leading && <View className="pl-3">{leading}</View>}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        className={`min-w-0 flex-1 self-stretch px-3 py-2 font-regular text-body text-ink web:outline-none ${props.multiline ? 'min-h-24' : ''}`}
        {...props}
      />
      {trailing}
    </View>
  );
}
