import { gzipSync } from 'node:zlib';

import { refusalReply } from '@bakinama/core/protocol';
import fc from 'fast-check';

import { randomPhone } from '../support/api';
import { everyOtherRecord, ownerWithShop, T0, upsert } from '../support/ops';
import { startTestServer } from '../support/server';

let server;
let owner;
let creates;
beforeAll(async () => {
  server = await startTestServer();
  owner = await ownerWithShop(server);
  creates = [upsert('User', owner.user), ...owner.ops, ...everyOtherRecord(owner)];
  await owner.push(creates);
});
afterAll(() => server.close());

test('replies carry security headers, and may not be cached', async () => {
  for (const { headers } of [await owner.pull(), await server.call('GET', '/nowhere')]) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
    expect(headers.has('x-powered-by')).toBe(false);
  }
});

test.each(['gzip', 'br', 'identity'])('a pull is sent as %s when asked', async (encoding) => {
  const reply = await owner.call('GET', '/sync/pull', { headers: { 'Accept-Encoding': encoding } });
  expect(reply.headers.get('Content-Encoding') ?? 'identity').toBe(encoding);
  expect(reply.body.changes.Shop).toHaveLength(1);
});

test.each([
  [200, { 'Content-Encoding': 'gzip' }, gzipSync('{"ops":[]}')],
  [413, { 'Content-Encoding': 'gzip' }, gzipSync(Buffer.alloc(2 ** 24, ' '))],
  [400, { 'Content-Encoding': 'gzip' }, '{"ops":[]}'],
  [400, { 'Content-Encoding': 'zip' }, '{"ops":[]}'],
  [400, { 'Content-Type': 'application/json; charset=utf-9' }, '{"ops":[]}'],
  [200, { 'Content-Type': 'text/plain' }, '{"ops":[]}'],
  [400, {}, `{"ops":${'['.repeat(500_000)}${']'.repeat(500_000)}}`],
])('a push gets %i with the headers %j', async (status, headers, body) => {
  expect((await owner.call('POST', '/sync/push', { headers, body })).status).toBe(status);
});

describe('no input earns a 5xx', () => {
  const odd = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '\ud800', '__proto__', 'x'.repeat(9000), 2 ** 31, 2 ** 53, -1e21, 1e-7),
  );

  function expectNoFailure({ status, body }) {
    expect(status).toBeLessThan(500);
    if (status >= 400) refusalReply.parse(body);
  }

  test('in any field of any op', async () => {
    let updatedAt = T0;
    const spoiled = fc.constantFrom(...creates).chain((op) => {
      const spoil = (object) =>
        fc
          .tuple(fc.constantFrom(...Object.keys(object)), odd)
          .map(([key, value]) => ({ [key]: value }));
      const inPayload = spoil(op.payload).map((bad) => ({ payload: { ...op.payload, ...bad } }));
      return fc
        .oneof(inPayload, spoil({ ...op, fieldTimes: null }))
        .map((bad) => ({ ...op, updatedAt: (updatedAt += 1), ...bad }));
    });
    const property = fc.asyncProperty(spoiled, async (op) =>
      expectNoFailure(await owner.push([op])),
    );
    await fc.assert(property, { numRuns: 600 });
    expect((await owner.pull()).status).toBe(200);
    expect((await owner.call('GET', '/sync/digest')).status).toBe(200);
  });

  test('in any field of a sign-in', async () => {
    const property = fc.asyncProperty(odd, async (value) => {
      const phone = randomPhone();
      await server.requestCode(phone);
      const code = server.lastCode(phone);
      expectNoFailure(await server.requestCode(value));
      expectNoFailure(await server.verify(value, code));
      expectNoFailure(await server.verify(phone, value));
      expectNoFailure(await server.verify(phone, code, value));
      expectNoFailure(await server.refresh(value));
    });
    await fc.assert(property, { numRuns: 60 });
  });

  test.each([
    ['GET', '/%zz'],
    ['GET', '/media/%E0%A4'],
    ['GET', '/deleted-accounts/%zz'],
    ['GET', '/sync/pull?since=1&since=2'],
    ['GET', `/sync/pull?since[a]=1&limit=${'9'.repeat(400)}`],
    ['PUT', '/sync/push'],
    ['POST', '/auth/otp/request'],
    ['POST', '/auth/otp/verify'],
    ['POST', '/auth/refresh'],
    ['POST', '/media'],
  ])('in %s %s', async (method, path) => expectNoFailure(await owner.call(method, path)));
});
