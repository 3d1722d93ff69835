import { listen, type Listener } from '@bakinama/server/http/listen';
import { openService } from '@bakinama/server/service';
import { readSettings, serverSettings, type Settings } from '@bakinama/server/settings';
import cors from 'cors';
import express, { type RequestHandler } from 'express';

import { createStandInMail, createStandInSms, type StandInMail, type StandInSms } from './outlets';

const ROOMY = '1000000';

const devEnvironment = {
  AUTH_SECRET: 'for development only, so sessions outlive a restart',
  LOG_LEVEL: 'warn',
  CODE_RESEND_SECONDS: '0',
  CODES_PER_NUMBER_HOURLY: ROOMY,
  CODES_PER_NUMBER_DAILY: ROOMY,
  AUTH_CALLS_PER_ADDRESS_HOURLY: ROOMY,
  SMS_DAILY_CAP: ROOMY,
};

interface DevServerOptions {
  databaseUrl: string;
  /** 0 takes any free port. */
  port: number;
  /** The origins from which a browser may call. */
  appOrigins: string[];
  /** Served ahead of the API, and outside its security headers. */
  routes?: RequestHandler;
  settings?: Partial<Settings>;
}

export interface DevServer extends Listener {
  sms: StandInSms;
  mail: StandInMail;
}

/** The real API on loopback, with stand-ins for SMS and mail. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const environment = { ...devEnvironment, DATABASE_URL: options.databaseUrl };
  const settings = { ...readSettings(serverSettings, environment), ...options.settings };
  const sms = createStandInSms();
  const mail = createStandInMail();
  const service = await openService(settings, { sms, mail });

  const app = express();
  app.use(cors({ origin: options.appOrigins, maxAge: 7200, exposedHeaders: ['Retry-After'] }));
  app.get('/dev/sms', (request, response) => {
    response.set('Cache-Control', 'no-store').json(sms.received(request.query.to?.toString()));
  });
  if (options.routes) app.use(options.routes);
  app.use(service.app);

  const listener = await listen(app, '127.0.0.1', options.port).catch(async (error: unknown) => {
    await service.close();
    throw error;
  });
  return { url: listener.url, sms, mail, close: () => listener.close().then(service.close) };
}
