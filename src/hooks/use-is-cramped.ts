import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 340;

/** True on a narrow phone or with large text, where a screen should spend less on emphasis. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
