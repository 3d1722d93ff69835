import { once } from 'node:events';
import { join } from 'node:path';

import express from 'express';

import { runExpo } from './expo-cli';
import { createScratchDatabase } from './server/database';
import { createPdfRoutes } from './server/pdf';
import { startDevServer } from './server/start';

const BUILD = join(__dirname, 'dist');

/** Builds the app for the browser, and serves it with the API on a database of its own. */
export async function startBuiltApp(): Promise<{ url: string; close(): Promise<void> }> {
  const database = await createScratchDatabase();
  try {
    const [exitCode] = await once(runExpo(['export', '--platform', 'web'], ''), 'exit');
    if (exitCode !== 0) throw new Error('The browser build failed');

    const pdfs = createPdfRoutes();
    const routes = express
      .Router()
      .use(pdfs.routes, express.static(BUILD))
      .get('/*screen', (request, response, next) =>
        request.get('Sec-Fetch-Dest') === 'document'
          ? response.sendFile('index.html', { root: BUILD })
          : next(),
      );
    const server = await startDevServer({
      databaseUrl: database.url,
      port: 0,
      appOrigins: [],
      routes,
    });
    return { url: server.url, close: () => pdfs.close().then(server.close).finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
