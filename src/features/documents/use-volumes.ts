import type { Period } from '@bakinama/core/days';
import { useEffect, useRef, useState } from 'react';

import { untilAborted } from '@/device/until-aborted';
import { makeVolumes, type Volume } from '@/documents/records/volumes';
import { useTask } from '@/hooks/use-task';
import { useDevices, useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

/** Once every row is read, the last volume has still to be drawn. */
const PERCENT_WHEN_READ = 95;

/** Makes the PDFs of all records. Leaving the screen cancels it. */
export function useVolumes() {
  const { store } = useSession();
  const { pdfs } = useDevices();
  const wording = useWording();
  const running = useRef<AbortController>(null);
  const [percent, setPercent] = useState(0);
  const [volumes, setVolumes] = useState<Volume[] | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  /** Cancels the work, or forgets its result. */
  function reset() {
    running.current?.abort();
    setVolumes(null);
    setPercent(0);
  }

  const [make, isMaking] = useTask(async (period: Period) => {
    reset();
    running.current = new AbortController();
    const { signal } = running.current;
    function onProgress(fraction: number) {
      if (!signal.aborted) setPercent(Math.round(fraction * PERCENT_WHEN_READ));
    }
    // A volume that is being drawn cannot be stopped, and Cancel does not wait for it.
    const made = await Promise.race([
      makeVolumes({ store, pdfs, wording, period, signal, onProgress }),
      untilAborted(signal),
    ]);
    if (made) setVolumes(made);
  });

  return { volumes, percent, isMaking, make, reset };
}
