import { parseArgs } from 'node:util';

import { z } from 'zod';

import { startTestServer } from '../support/server';
import { FAULTS, simulate, totalsOf } from './simulate';

/** Each run has its own virtual time, so several can wait for PostgreSQL at once. */
const RUNS_AT_ONCE = 4;
/** Fewer seeds than this may miss a rare fault by chance. */
const SEEDS_FOR_EVERY_FAULT = 30;

const count = z.coerce.number().int().min(1);
const options = z.object({ seeds: count.default(100), from: count.default(1) });

async function main() {
  process.env.TZ = 'Asia/Dhaka';
  const { values } = parseArgs({
    options: { seeds: { type: 'string' }, from: { type: 'string' } },
  });
  const { seeds, from } = options.parse(values);
  const server = await startTestServer();
  const waiting = Array.from({ length: seeds }, (_, index) => from + index).values();
  const results = [];

  async function runWaiting() {
    for (const seed of waiting) {
      const result = await simulate(server, seed);
      if (results.push(result) % 100 === 0) console.log(`${results.length} of ${seeds} seeds run`);
      if (result.problems.length === 0) continue;
      console.log(`Seed ${seed} failed. Replay: npm run simulate -- --from ${seed} --seeds 1`);
      console.log(result.problems.slice(0, 3).join('\n'));
    }
  }
  await Promise.all(Array.from({ length: RUNS_AT_ONCE }, runWaiting)).finally(server.close);

  const totals = totalsOf(results);
  const failed = results.filter(({ problems }) => problems.length > 0).length;
  const missed = seeds < SEEDS_FOR_EVERY_FAULT ? [] : FAULTS.filter((fault) => !totals[fault]);
  console.table(totals);
  if (missed.length > 0) console.log(`These faults never happened: ${missed.join(', ')}`);
  console.log(`Seeds ${from} to ${from + seeds - 1}: ${failed} failed`);
  if (failed + missed.length > 0) process.exitCode = 1;
}

void main();
