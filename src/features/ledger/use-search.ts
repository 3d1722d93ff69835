import { tidy } from '@bakinama/core/text';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** A pause in typing. All reads share one queue, so a scan of entries would hold up the next key. */
const SETTLE_MS = 300;

/** The home screen's search, which stays open from the first tap on its box until it is closed. */
export function useSearch() {
  const [text, setText] = useState<string | null>(null);
  const [settled, setSettled] = useState('');
  const isOpen = text !== null;
  const typed = tidy(text ?? '');
  const takesBackButton = useIsFocused() && isOpen && Platform.OS === 'android';

  function close() {
    Keyboard.dismiss();
    setText(null);
    return true;
  }

  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), typed ? SETTLE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  useEffect(() => {
    if (!takesBackButton) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', close);
    return () => subscription.remove();
  }, [takesBackButton]);

  return {
    isOpen,
    text: text ?? '',
    typed,
    /** What was typed at the last pause. */
    settled,
    setText,
    open: () => setText((current) => current ?? ''),
    close,
  };
}

export type Search = ReturnType<typeof useSearch>;
