import { once } from 'es-toolkit/function';

import { listen } from './http/listen';
import { describeError } from './log';
import { createSmsGateway, gatewaySettings } from './outlets/sms-gateway';
import { createSmtpMail, mailSettings } from './outlets/smtp';
import { openService } from './service';
import { readEnvironment, readSettings, serverSettings } from './settings';

async function main(): Promise<void> {
  const schema = serverSettings.and(gatewaySettings).and(mailSettings);
  const settings = readSettings(schema, readEnvironment());
  const outlets = { sms: createSmsGateway(settings), mail: createSmtpMail(settings) };
  const service = await openService(settings, outlets);
  const { log } = service;
  const listener = await listen(service.app, settings.HOST, settings.PORT);

  const stop = once(async () => {
    log.info('Stopping');
    await listener.close();
    await service.close();
    log.info('Stopped');
    process.exit(0);
  });
  process.on('SIGTERM', stop).on('SIGINT', stop);
  // Node's own report would print the error's message and properties.
  process.on('uncaughtException', (error) => {
    log.fatal(describeError(error), 'Crashed');
    process.exit(1);
  });
  log.info({ url: listener.url }, 'Listening');
}

main().catch((error: Error) => {
  console.error(`The server cannot start (see docs/server.md):\n${error.message}`);
  process.exit(1);
});
