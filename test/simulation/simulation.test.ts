import { mergeRow } from '@bakinama/core/merge';
import { range } from 'es-toolkit/math';

import { startTestServer } from '../support/server';
import { FAULTS, simulate, totalsOf } from './simulate';

let mockBrokenMerge;

jest.mock('@bakinama/core/merge', () => {
  const real = jest.requireActual('@bakinama/core/merge');
  return { ...real, mergeRow: (...rows) => mockBrokenMerge?.(...rows) ?? real.mergeRow(...rows) };
});

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => {
  mockBrokenMerge = undefined;
});
afterAll(() => server.close());

const runSeeds = (count, tamper?) =>
  Promise.all(range(1, count + 1).map((seed) => simulate(server, seed, tamper)));
const problemsOf = (results) =>
  results.flatMap(({ seed, problems }) => problems.map((problem) => `Seed ${seed}: ${problem}`));

test('three phones keep the five promises through every kind of fault', async () => {
  const results = await runSeeds(30);

  expect(problemsOf(results)).toEqual([]);
  expect(FAULTS.filter((fault) => !totalsOf(results)[fault])).toEqual([]);
}, 300_000);

test('a seed replays', async () => {
  expect(await runSeeds(3)).toEqual(await runSeeds(3));
});

test('it catches a cursor that moves past a page which never arrived', async () => {
  const furthest = new Map();
  async function skipsLostPages(request, changes, deliver) {
    const caller = request.headers.Authorization;
    const path = changes.path.replace(/(?<=since=)\d+/, (since) => furthest.get(caller) ?? since);
    const reply = await deliver({ ...changes, path });
    if (reply.ok && path.includes('since='))
      furthest.set(caller, (await reply.clone().json()).until);
    return reply;
  }

  const problems = problemsOf(await runSeeds(6, skipsLostPages));

  expect(problems).toContainEqual(expect.stringMatching(/Promise 4: . holds/));
});

test('it catches a merge by whole rows, although phones and server agree on it', async () => {
  mockBrokenMerge = (table, stored, incoming) =>
    incoming.updatedAt < stored.updatedAt ? mergeRow(table, stored, stored) : undefined;

  const problems = problemsOf(await runSeeds(12));

  expect(problems).toContainEqual(expect.stringContaining('Promise 2: the server holds'));
}, 300_000);
