import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { listen } from '@bakinama/server/http/listen';
import { gatewaySettings } from '@bakinama/server/outlets/sms-gateway';
import { mailSettings } from '@bakinama/server/outlets/smtp';
import { serverSettings } from '@bakinama/server/settings';

import { apiAt } from './api';

/** Every setting is blanked, so that a developer's `.env` never leads a test to a real gateway. */
const unset = Object.fromEntries(
  [serverSettings, gatewaySettings, mailSettings].flatMap(({ shape }) =>
    Object.keys(shape).map((name) => [name, '']),
  ),
);

/** An SMS gateway on loopback. It answers as Kannel does, until `reply` is changed or cleared. */
export async function startGateway() {
  const gateway = { requests: [], reply: [202, '0: Accepted for delivery'] };
  async function answer(request, response) {
    const { method, headers, url } = request;
    const query = Object.fromEntries(new URL(url, gateway.url).searchParams);
    gateway.requests.push({ method, headers, query, body: await text(request) });
    if (gateway.reply) response.writeHead(gateway.reply[0]).end(gateway.reply[1]);
  }
  return Object.assign(gateway, await listen(answer, '127.0.0.1', 0));
}

/** Runs the production entry, as `npm run server` does. */
export function spawnServer(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, ...unset, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }
  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, exitCode, output: () => output };
}

/** The production entry in a process of its own, with a loopback gateway. */
export async function startServerProcess(databaseUrl, settings = {}) {
  const gateway = await startGateway();
  const { child, exitCode, output } = spawnServer({
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: 'a secret of at least thirty-two characters',
    SMS_GATEWAY_URL: `${gateway.url}/send?key=gateway-key&to={to}&text={text}`,
    PORT: '0',
    ...settings,
  });
  const ended = exitCode.finally(gateway.close);
  const [firstLine] = await Promise.race([once(child.stdout, 'data'), ended.then(() => [])]);
  if (!firstLine) throw new Error(output());

  const lastCode = (phone) =>
    gateway.requests.findLast(({ query }) => query.to === phone).query.text.match(/\d{6}/)[0];
  return {
    ...apiAt(JSON.parse(firstLine).url, lastCode),
    gateway,
    output,
    /** Resolves to the exit code. */
    close(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
