import { useRef, useState } from 'react';

import { failureKey } from '@/i18n/failure';
import { useWording } from '@/providers/WordingProvider';
import { dismissToast, showToast, useFeedback } from '@/stores/feedback';

/**
 * Wraps what a tap starts. A second tap is ignored while it runs, and a failure is shown to the
 * user instead of being thrown. Returns the wrapped function and whether it is running.
 */
export function useTask<Args extends unknown[]>(task: (...args: Args) => unknown) {
  const { t } = useWording();
  const lock = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (lock.current) return;
    lock.current = true;
    setIsRunning(true);
    // A retry that works must not end under the last try's failure.
    if (useFeedback.getState().toast?.kind === 'failure') dismissToast();
    try {
      await task(...args);
    } catch (error) {
      const key = failureKey(error);
      if (key === 'common.failed') console.error(error);
      showToast({ kind: 'failure', message: t(key) });
    } finally {
      lock.current = false;
      setIsRunning(false);
    }
  }
  return [run, isRunning] as const;
}
