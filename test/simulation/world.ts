import { createNodeDevices } from '../../dev/node/devices';
import { randomPhone } from '../support/api';
import { createPhone } from '../support/phone';
import { createVirtualTime } from '../support/virtual-time';
import { faultyLine } from './faulty-line';
import { createModel } from './model';
import { createRandom } from './random';

/**
 * Three phones of one owner. A second account sometimes borrows the last of them. `tamper` sits
 * between every line and the server, for a test that breaks something on purpose.
 */
export function createWorld(
  server,
  seed,
  tamper = (request, changes, deliver) => deliver(changes),
) {
  const [owner, guest] = [0, 1].map(() => ({ number: randomPhone(), model: createModel() }));
  const deedOfOp = new Map();

  const world = {
    server,
    tamper,
    owner,
    guest,
    random: createRandom(seed),
    time: createVirtualTime(),
    phones: [],
    /** While calm, lines are slow but lose nothing. */
    isCalm: true,
    counts: {},
    problems: [],
    count(what, more = 1) {
      world.counts[what] = (world.counts[what] ?? 0) + more;
    },
    expect(isTrue, promise, problem) {
      if (!isTrue) world.problems.push(`Promise ${promise}: ${problem}`);
    },
    accountOn: (phone) => (phone.session.account.phone === owner.number ? owner : guest),

    /** Runs one thing that a user does. It counts as saved only if the app said so. */
    async perform(phone, work) {
      const { model } = world.accountOn(phone);
      let saved;
      await phone.finish(work().then((deed) => (saved = deed)));
      if (!saved) return;
      const queued = await phone.sql('SELECT id, actionId FROM PendingOp');
      const ops = queued.filter(([id]) => !deedOfOp.has(id));
      const deed = {
        uses: [],
        ...saved,
        model,
        opIds: ops.map(([id]) => id),
        actionId: ops[0]?.[1],
      };
      for (const id of deed.opIds) deedOfOp.set(id, deed);
      model.saved(deed);
      world.count('saved');
      return deed;
    },

    observe({ path, ops }, status) {
      world.count('requests');
      if (path === '/auth/refresh' && status === 200) world.count('expiredToken');
      if (!ops) return;
      if (status === 422) world.count('refusal');
      const ids = ops.map(({ id }) => id);
      for (const op of ops) {
        const deed = deedOfOp.get(op.id);
        const isWhole = deed?.opIds.every((id) => ids.includes(id));
        world.expect(isWhole, 3, `a ${op.table} op was sent without the whole of a saved action`);
        if (status === 200) deed?.model.acknowledge(op);
      }
    },
  };

  for (const name of ['A', 'B', 'C']) {
    const devices = createNodeDevices(server.url);
    devices.crypto.randomBytes = world.random.bytes;
    const phone = Object.assign(createPhone(server, world.time, devices), { name });
    phone.line = faultyLine(world, phone);
    world.phones.push(phone);
  }
  return world;
}
