import { createSessions } from '@/session/sessions';

import { createNodeDevices } from '../../dev/node/devices';

export const never = () => new Promise(() => {});

/** A phone's `line` carries each request. `deliver()` hands it to the server and gives the reply. */
export const lines = {
  good: (request, deliver) => deliver(),
  offline: () => Promise.reject(new TypeError('Network request failed')),
  losesReply: (request, deliver) => deliver().then(lines.offline),
  neverAnswers: (request, deliver) => deliver().then(never),
  page: (status) => async () => new Response('<html>Log in to Wi-Fi</html>', { status }),
  refuses: (status, headers) => async () =>
    Response.json({ error: { code: 'refused', message: 'No' } }, { status, headers }),
  /** A server with one more rule than the phone: it refuses a name or note that holds `text`. */
  forbids: (text) => (request, deliver) => {
    // Other fields are skipped because `text` can also occur in a random hexadecimal id.
    const invalidateField = (key, value) =>
      ['name', 'note'].includes(key) && value?.includes(text) ? 0 : value;
    return deliver(request.ops && { body: JSON.stringify({ ops: request.ops }, invalidateField) });
  },
  /** Uses `line` for the paths that start with `prefix`, and a good one for the rest. */
  at: (prefix, line) => (request, deliver) =>
    request.path.startsWith(prefix) ? line(request, deliver) : deliver(),
};

const expiries = {
  AccessToken: `DELETE FROM "AccessToken" USING "Session" WHERE id = "sessionId" AND "ownerId" = $1`,
  Session: 'DELETE FROM "Session" WHERE "ownerId" = $1',
};

/** The real reply, read whole, with the server's clock set to the virtual time. */
async function realReply(url, init, time) {
  const response = await fetch(url, { ...init, signal: undefined });
  const { status, headers } = response;
  const body = headers.get('Content-Type')?.includes('json')
    ? (await response.text()).replace(/"serverTime":\d+/, `"serverTime":${time.now}`)
    : await response.arrayBuffer();
  return new Response(status === 204 ? null : body, { status, headers });
}

/**
 * The app's real session, data and sync code on Node's devices and virtual time. A kill stops
 * the running app between two calls to a device, and leaves only what the devices have stored.
 */
export function createPhone(server, time, devices = createNodeDevices(server.url)) {
  let app;

  function carry(url, init) {
    const path = url.slice(server.url.length);
    const ops = path === '/sync/push' ? JSON.parse(init.body).ops : undefined;
    const request = { ...init, path, ops, at: time.now };
    phone.requests.push(request);
    const deliver = (changes = {}) =>
      time.standStillFor(
        realReply(server.url + (changes.path ?? path), { ...init, ...changes }, time),
      );
    return new Promise((resolve, reject) => {
      init.signal.addEventListener('abort', () => reject(new Error('Aborted')));
      phone.line(request, deliver).then(resolve, reject);
    });
  }

  function launch() {
    const life = { stepsLeft: Infinity, isDead: false, listeners: new Set() };
    life.death = new Promise((resolve) => (life.end = resolve));
    life.kill = () => {
      life.isDead = true;
      life.end();
    };

    function mortal(device) {
      const calls = Object.entries(device).map(([name, call]) => [
        name,
        (...values) => {
          if (life.stepsLeft-- <= 0) life.kill();
          if (life.isDead) return never();
          if (name === 'exec') life.isInTransaction = !/^(COMMIT|ROLLBACK)/.test(values[0]);
          return call(...values);
        },
      ]);
      return Object.fromEntries(calls);
    }

    async function open(name) {
      life.connection = await devices.databases.open(name);
      return mortal(life.connection);
    }
    function onChange(listener) {
      life.listeners.add(listener);
      return () => life.listeners.delete(listener);
    }
    life.sessions = createSessions(
      {
        network: { apiUrl: server.url, onChange, ...mortal({ fetch: carry }) },
        databases: mortal({ ...devices.databases, open }),
        preferences: mortal(devices.preferences),
        secrets: mortal(devices.secrets),
        photoFiles: mortal(devices.photoFiles),
        crypto: devices.crypto,
      },
      {
        now: () => time.now + phone.clockAheadMs,
        after: (ms, job) => time.after(ms, () => life.isDead || job()),
      },
    );
    return life;
  }

  const phone = {
    devices,
    line: lines.good,
    clockAheadMs: 0,
    requests: [],
    get sessions() {
      return app.sessions;
    },
    get state() {
      return app.sessions.state.getState();
    },
    get session() {
      return phone.state.session;
    },
    get store() {
      return phone.session.store;
    },
    get status() {
      return phone.session.sync.status.getState();
    },
    get isDead() {
      return app.isDead;
    },
    get isInTransaction() {
      return app.isInTransaction;
    },
    /** Lets time pass until the work has ended or the app is killed. */
    finish: (work) => time.until(Promise.race([work, app.death])),
    /** Kills the running app, if there is one, and starts it again. */
    start() {
      app?.kill();
      app = launch();
      return phone.finish(app.sessions.start());
    },
    killAfter(steps) {
      app.stepsLeft = steps;
    },
    async signIn(number, locale = { language: 'bn', digitStyle: 'bn' }) {
      await server.requestCode(number);
      const code = server.lastCode(number);
      await phone.finish(app.sessions.signIn({ phone: number, code }, locale));
    },
    signOut: () => phone.finish(app.sessions.signOut()),
    /** One run, as on coming to the foreground. */
    sync() {
      phone.session.sync.nudge();
      return phone.finish(phone.session.sync.whenIdle());
    },
    syncNow: () => phone.finish(phone.session.sync.syncNow()),
    reconnect(line = lines.good) {
      phone.line = line;
      for (const listener of app.listeners) listener();
      return time.pass(0);
    },
    /** Makes the server refuse the account's access tokens or, with `Session`, all its tokens. */
    expire: (what: 'AccessToken' | 'Session') =>
      time.standStillFor(server.sql(expiries[what], [phone.session.account.id])),
    /** Reads the open account's database past the app. */
    sql: (text, ...values) => app.connection.query(text, values),
  };
  return phone;
}
