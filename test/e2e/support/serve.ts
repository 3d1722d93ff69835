import { startBuiltApp } from '../../../dev/built-app';

/** With APP_URL and API_URL set, the tests use that running app instead of building their own. */
export default async function serve() {
  if (process.env.APP_URL && process.env.API_URL) return undefined;
  const app = await startBuiltApp();
  process.env.APP_URL = app.url;
  process.env.API_URL = app.url;
  return app.close;
}
