import { tidy } from '@bakinama/core/text';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useBackButton } from '@/features/shell/use-back-button';

/** A pause in typing. All reads share one queue, so a scan of entries would hold up the next key. */
const SETTLE_MS = 300;

/** The home screen's search, which stays open from the first tap on its box until it is closed. */
export function useSearch() {
  const [text, setText] = useState<string | null>(null);
  const [settled, setSettled] = useState('');
  const isOpen = text !== null;
  const typed = tidy(text ?? '');

  function close() {
    Keyboard.dismiss();
    setText(null);
  }
  useBackButton(isOpen, close);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), typed ? SETTLE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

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
