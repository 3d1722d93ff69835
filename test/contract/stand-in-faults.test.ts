import { startMswApi } from '../support/msw-api';
import { ownerWithShop, upsert } from '../support/ops';
import { refusal } from './both';

let api;
let owner;
let op;
beforeEach(async () => {
  api = startMswApi();
  owner = await ownerWithShop(api);
  op = upsert('LedgerEntry', owner.entry());
});
afterEach(() => api.close());

test.each([401, 422, 500])('it can answer %i, and then applies nothing', async (status) => {
  api.faults.status = status;
  const reply = await owner.push([op]);
  expect(reply).toMatchObject(refusal(status));
  expect(reply.body.error.ops?.[0].id).toBe(status === 422 ? op.id : undefined);
  api.faults.status = undefined;
  expect(await owner.rows('LedgerEntry')).toEqual([]);
});

test('it can go offline and come back', async () => {
  api.faults.offline = true;
  await expect(owner.push([op])).rejects.toThrow('Failed to fetch');
  api.faults.offline = false;
  expect((await owner.push([op])).status).toBe(200);
});

test('it can delay a request past the time-out of its caller', async () => {
  api.faults.delayMs = 500;
  const request = fetch(`${api.url}/health`, { signal: AbortSignal.timeout(20) });
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});
