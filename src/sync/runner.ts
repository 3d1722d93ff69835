import type { Clock } from '@/api/clock';
import { failedWith, refusalOf } from '@/api/errors';

const RETRY_SECONDS = [5, 30, 120];
const LATER_RETRY_SECONDS = 600;

/** Runs one job at a time, and retries it after a failure. */
export interface Runner {
  /** Runs it now, or once more after the running one. Resolves when that has ended, either way. */
  request(): Promise<void>;
  /** Starts the retry schedule from its first step again. */
  forgetFailures(): void;
  whenIdle(): Promise<void>;
  stop(): Promise<void>;
}

export function createRunner(clock: Clock, job: () => Promise<void>): Runner {
  let running: Promise<void> | undefined;
  let cancelRetry: (() => void) | undefined;
  let failures = 0;
  let isRequested = false;
  let isStopped = false;

  function forgetFailures() {
    cancelRetry?.();
    cancelRetry = undefined;
    failures = 0;
  }

  function scheduleRetry(error: unknown) {
    // The attempt after each offline save must not push a waiting retry further away.
    if (cancelRetry || isStopped || failedWith(error, 'needsSignIn')) return;
    const scheduled = RETRY_SECONDS[failures] ?? LATER_RETRY_SECONDS;
    const seconds = Math.max(scheduled, refusalOf(error)?.retryAfterSeconds ?? 0);
    failures += 1;
    cancelRetry = clock.after(seconds * 1000, () => {
      cancelRetry = undefined;
      void request();
    });
  }

  async function runWhileRequested() {
    while (isRequested && !isStopped) {
      isRequested = false;
      await job().then(forgetFailures, scheduleRetry);
    }
    running = undefined;
  }

  function request() {
    isRequested = true;
    running ??= Promise.resolve().then(runWhileRequested);
    return running;
  }

  return {
    request,
    forgetFailures,
    whenIdle: async () => running,
    async stop() {
      isStopped = true;
      forgetFailures();
      await running;
    },
  };
}
