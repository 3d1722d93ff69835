import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { ownerWithShop, upsert } from '../support/ops';
import { startServerOn } from '../support/server';
import { forThisTest, heldWrites, holdWrites, scratchDatabaseUrl, until } from './helpers';

/** A way to the database that can be cut, as a restart would cut it. */
async function startRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isUp = true;
  const relay = createServer((socket) => {
    if (!isUp) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    setUp(up) {
      isUp = up;
      if (!up) for (const socket of sockets) socket.destroy();
    },
    close: () => relay.close(),
  };
}

test('the server outlives repeated losses of its database, in the middle of a push', async () => {
  const url = await scratchDatabaseUrl();
  const relay = await forThisTest(startRelay(url));
  const settings = { DATABASE_POOL_SIZE: 2, LOG_LEVEL: 'silent' };
  const server = await forThisTest(startServerOn(relay.url, settings));
  const owner = await ownerWithShop(server);
  const health = async () => (await server.call('GET', '/health')).status;

  for (const round of [1, 2, 3]) {
    const contact = { ...owner.contact, name: `Round ${round}` };
    const ops = [upsert('Contact', contact, 2e12 + round), upsert('LedgerEntry', owner.entry())];
    const release = await holdWrites(url, 'LedgerEntry');
    const halfWritten = owner.push(ops);
    await until(async () => (await heldWrites(url)) > 0);
    expect(await health()).toBe(200);

    relay.setUp(false);
    expect((await halfWritten).status).toBe(500);
    expect(await health()).toBe(503);
    expect((await server.refresh(owner.refreshToken)).status).toBe(500);

    await release();
    relay.setUp(true);
    expect(await health()).toBe(200);
    expect(await owner.rows('Contact')).not.toMatchObject([contact]);
    expect((await owner.push(ops)).body.accepted).toHaveLength(2);
    expect(await owner.rows('LedgerEntry')).toHaveLength(round);
  }
});
