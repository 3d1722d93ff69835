import { lines, never } from '../support/phone';

/** The server refuses any name or note that holds this. */
export const FORBIDDEN = '✗';

const weights = {
  good: 70,
  lostRequest: 5,
  lostReply: 7,
  timeOut: 2,
  duplicate: 4,
  lateRequest: 4,
  loginPage: 2,
  errorAfterCommit: 3,
};

/** One phone's connection. Every request that reaches the server is also shown to the world. */
export function faultyLine(world, phone) {
  const { random, time, count } = world;
  const latency = () => time.sleep(random.int(20, 1500));

  const faults = {
    good: (send) => send(),
    lostRequest: lines.offline,
    lostReply: (send) => send().then(lines.offline),
    timeOut: (send) => send().then(never),
    duplicate(send) {
      time.after(random.int(0, 60_000), send);
      return send();
    },
    lateRequest(send) {
      time.after(random.int(5000, 60_000), send);
      return lines.offline();
    },
    loginPage: () => lines.page(random.pick([200, 401, 422]))(),
    errorAfterCommit: (send) => send().then(lines.refuses(random.pick([500, 503]))),
  };

  return async function line(request, deliver) {
    const hasSmallPages = !world.isCalm && random.chance(0.25);
    const path = hasSmallPages ? request.path.replace(/limit=\d+/, 'limit=3') : request.path;

    async function send() {
      const toServer = (changes) => world.tamper(request, { path, ...changes }, deliver);
      const reply = await lines.forbids(FORBIDDEN)(request, toServer);
      world.observe(request, reply.status);
      return reply;
    }

    if (phone.isOffline) return lines.offline();
    const fault = world.isCalm ? 'good' : random.weighted(weights);
    await latency();
    if (fault !== 'good') count(fault);
    return faults[fault](send).finally(latency);
  };
}
