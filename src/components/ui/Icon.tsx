import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColors } from '@/theme/colors';

import type { Tone } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, tone = 'ink', size = 24 }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
