export interface Clock {
  /** The phone's own time, which may be wrong and may jump. */
  now(): number;
  /** Calls `job` once after `ms`. Returns the way to cancel it. */
  after(ms: number, job: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, job) {
    const timer = setTimeout(job, ms);
    return () => clearTimeout(timer);
  },
};
