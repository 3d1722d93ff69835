import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent for a moment after the screen comes to the front. The second half of a double
 * tap would otherwise land there, and save an old draft, delete an entry or send a reminder.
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
      {isCovered && <View collapsable={false} className="absolute inset-0 z-10" />}
    </>
  );
}
