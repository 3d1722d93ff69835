import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While a part of the screen in front is open, Android's Back closes it instead of the screen. */
export function useBackButton(isOpen: boolean, close: () => void): void {
  const isTaken = useIsFocused() && isOpen && Platform.OS === 'android';
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (!isTaken) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isTaken]);
}
