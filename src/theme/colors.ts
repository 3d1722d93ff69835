import { useColorScheme } from 'react-native';

import palettes from './palettes.json';

type ColorName = keyof typeof palettes.light;

export function useColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
