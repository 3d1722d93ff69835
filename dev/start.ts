import { once } from 'node:events';
import { createServer } from 'node:net';

import { retry } from 'es-toolkit/function';

import { runExpo } from './expo-cli';
import { ensureSampleAccount, SAMPLE_PHONE } from './sample/account';
import { devDatabaseUrl, ensureDatabase } from './server/database';
import { createPdfRoutes } from './server/pdf';
import { startDevServer } from './server/start';

const APP_PORT = 8081;
const API_PORT = 8082;
const APP_URL = `http://localhost:${APP_PORT}`;
const APP_ADDRESS = `http://127.0.0.1:${APP_PORT}`;

/** Expo would skip a port that is in use and report success. */
async function requireFreePort(port: number) {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

/** Has the app bundled before it is announced, so that the first visit opens at once. */
async function bundleApp(signal: AbortSignal) {
  const page = await retry(() => fetch(APP_ADDRESS), { delay: 500, signal });
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '/';
  await (await fetch(new URL(script, APP_ADDRESS))).arrayBuffer();
}

async function main() {
  const databaseUrl = devDatabaseUrl();
  await ensureDatabase(databaseUrl);
  await requireFreePort(APP_PORT);
  const pdfs = createPdfRoutes();
  const server = await startDevServer({
    databaseUrl,
    port: API_PORT,
    appOrigins: [APP_URL, APP_ADDRESS],
    routes: pdfs.routes,
  });
  await ensureSampleAccount(server.url);

  const expo = runExpo(['start', '--web', '--localhost', '--port', String(APP_PORT)], server.url);
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => expo.kill());
  const stopped = new AbortController();
  void bundleApp(stopped.signal)
    .catch(() => undefined)
    .then(() => {
      if (stopped.signal.aborted) return;
      console.log(`\nBakinama is at ${APP_URL}`);
      console.log(`Sample login: ${SAMPLE_PHONE}. Any other mobile number starts a new account.`);
      console.log('The sign-in code appears in the tray at the top of the page.\n');
    });

  const [exitCode] = await once(expo, 'exit');
  stopped.abort();
  await pdfs.close();
  await server.close();
  process.exitCode = exitCode ?? 0;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
