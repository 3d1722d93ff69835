import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { lastTapPoint } from '@/stores/feedback';

const DOUBLE_TAP_MS = 350;
const FINGER = 56;

/**
 * Covers the spot that was last tapped, for a moment after it mounts. The second half of a double
 * tap would otherwise land on whatever has just appeared there, such as Save or Undo. Its parent
 * must start at the window's top left corner.
 */
export function TapShield() {
  const [point, setPoint] = useState(lastTapPoint);
  useEffect(() => {
    const timer = setTimeout(() => setPoint(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!point) return null;

  const spot = {
    left: point.x - FINGER / 2,
    top: point.y - FINGER / 2,
    width: FINGER,
    height: FINGER,
  };
  return <View collapsable={false} className="absolute" style={spot} />;
}
