import { setImmediate as nextTurn } from 'node:timers/promises';

/** Time that moves only when a test lets it, and stands still during real I/O. */
export function createVirtualTime(start = Date.parse('2027-01-15T09:00:00+06:00')) {
  const timers = new Set();
  const realWork = new Set();

  async function settle() {
    do {
      await Promise.allSettled(realWork);
      await nextTurn();
    } while (realWork.size > 0);
  }

  /** Fires the next timer, if one is due by `limit`. */
  async function step(limit) {
    let next;
    for (const timer of timers) if (timer.at <= limit && !(next?.at <= timer.at)) next = timer;
    if (!next) return false;
    timers.delete(next);
    time.now = next.at;
    next.job();
    await settle();
    return true;
  }

  const time = {
    now: start,
    after(ms, job) {
      const timer = { at: time.now + Math.round(ms), job };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    sleep: (ms) => new Promise((resolve) => time.after(ms, resolve)),
    standStillFor(work) {
      realWork.add(work);
      return work.finally(() => realWork.delete(work));
    },
    async pass(ms) {
      const end = time.now + ms;
      await settle();
      while (await step(end));
      time.now = end;
    },
    /** Lets as much time pass as `work` needs, up to an hour. */
    async until(work) {
      const end = time.now + 3_600_000;
      let isDone = false;
      const finish = () => (isDone = true);
      work.then(finish, finish);
      await settle();
      while (!isDone) if (!(await step(end))) throw new Error('The work never ends');
      return work;
    },
  };
  return time;
}
