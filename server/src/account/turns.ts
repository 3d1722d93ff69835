import { Semaphore } from 'es-toolkit/promise';

/** Two, so that a long digest does not hold up the same account's push. */
const JOBS_AT_ONCE = 2;

export type InTurn = <R>(ownerId: string, job: () => Promise<R>) => Promise<R>;

/** Queues each account's database jobs, so that a busy one cannot take every connection. */
export function createTurns(): InTurn {
  const queues = new Map<string, Semaphore>();
  return async function inTurn(ownerId, job) {
    const queue = queues.get(ownerId) ?? new Semaphore(JOBS_AT_ONCE);
    queues.set(ownerId, queue);
    await queue.acquire();
    try {
      return await job();
    } finally {
      queue.release();
      if (queue.available === JOBS_AT_ONCE) queues.delete(ownerId);
    }
  };
}
