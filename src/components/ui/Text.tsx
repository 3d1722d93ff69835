import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const sizes = {
  hero: 'text-hero',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  small: 'text-small',
  tab: 'text-tab',
};

const tones = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  green: 'text-green',
  red: 'text-red',
  onFill: 'text-onFill',
  onPanel: 'text-onPanel',
};

export type Tone = keyof typeof tones;

export const MAX_TEXT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof sizes;
  tone?: Tone;
  strong?: boolean;
}

export function Text({ size = 'body', tone = 'ink', strong, className = '', ...props }: TextProps) {
  const family = strong ? 'font-strong' : 'font-regular';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={`${family} ${sizes[size]} ${tones[tone]} ${className}`}
      {...props}
    />
  );
}
