import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

/** As long as a phone waits for a reply. */
const DRAIN_MS = 15_000;

/** Longer than a proxy keeps an idle connection, so that the proxy is the one to close it. */
const KEEP_ALIVE_MS = 125_000;

export interface Listener {
  url: string;
  /** Stops taking connections, and resolves once the requests under way are answered. */
  close(): Promise<void>;
}

export async function listen(app: RequestListener, host: string, port: number): Promise<Listener> {
  let underWay = 0;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    underWay += 1;
    response.on('close', () => {
      underWay -= 1;
      hangUpIfDrained();
    });
    if (!server.listening) response.setHeader('Connection', 'close');
    app(request, response);
  });

  function hangUpIfDrained(): void {
    if (!server.listening && underWay === 0) server.closeAllConnections();
  }

  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      hangUpIfDrained();
      await closed;
      clearTimeout(deadline);
    },
  };
}
