import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/**
 * Covers a footer's buttons for a moment after their screen comes to the front. The second half of
 * a double tap would otherwise land on them, and save an old draft or delete an entry.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [isCovered, setIsCovered] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsCovered(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setIsCovered(true);
      };
    }, []),
  );
  return (
    <>
      {children}
      {isCovered && <View collapsable={false} className="absolute inset-0" />}
    </>
  );
}
