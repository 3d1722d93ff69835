import { createHash } from 'node:crypto';

/** Every choice of a run comes from its seed. */
export function createRandom(seed) {
  let count = 0;
  const bytes = (length) =>
    createHash('shake256', { outputLength: length }).update(`${seed}:${count++}`).digest();
  const fraction = () => bytes(4).readUInt32BE() / 2 ** 32;
  const int = (from, to) => from + Math.floor(fraction() * (to - from + 1));
  return {
    bytes,
    int,
    chance: (probability) => fraction() < probability,
    pick: (choices) => choices[int(0, choices.length - 1)],
    /** One of the keys, each as likely as its value says. */
    weighted(weights) {
      const entries = Object.entries<number>(weights);
      let left = fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      return entries.find(([, weight]) => (left -= weight) < 0)[0];
    },
  };
}
