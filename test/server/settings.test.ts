import { readFileSync } from 'node:fs';

import { gatewaySettings } from '@bakinama/server/outlets/sms-gateway';
import { mailSettings } from '@bakinama/server/outlets/smtp';
import { readSettings, serverSettings } from '@bakinama/server/settings';

const required = {
  DATABASE_URL: 'postgres://db.test/bakinama',
  AUTH_SECRET: 's'.repeat(32),
  SMS_GATEWAY_URL: 'https://sms.test/send?user=a@b.test&to={to}&text={text}',
};

test('the defaults keep the documented floors, and trust no proxy', () => {
  const settings = readSettings(serverSettings, { ...required, TRUST_PROXY_HOPS: '' });
  expect(settings.AUTH_CALLS_PER_ADDRESS_HOURLY).toBeGreaterThanOrEqual(300);
  expect(settings.SYNC_CALLS_PER_ACCOUNT_MINUTE).toBeGreaterThanOrEqual(30_000);
  expect(settings).toMatchObject({ TRUST_PROXY_HOPS: 0, CODE_RESEND_SECONDS: 30 });
});

test('a gateway address keeps its slots, wherever they are', () => {
  const environment = { SMS_GATEWAY_URL: 'https://sms.test/{to}?text={text}' };
  expect(readSettings(gatewaySettings, environment)).toMatchObject(environment);
});

test.each([
  ['DATABASE_URL', 'mysql://root:hunter2@db.test', serverSettings],
  ['AUTH_SECRET', 's'.repeat(31), serverSettings],
  ['PORT', 'eighty', serverSettings],
  ['TRUST_PROXY_HOPS', 'true', serverSettings],
  ['SMS_GATEWAY_URL', 'sms.test/{to}/{text}', gatewaySettings],
  ['SMS_GATEWAY_URL', 'https://sms.test/send?to={to}', gatewaySettings],
  ['SMS_GATEWAY_URL', 'https://me:hunter2@sms.test/{to}/{text}', gatewaySettings],
  ['SMS_GATEWAY_BODY', 'key=hunter2', gatewaySettings],
  ['SMS_GATEWAY_SUCCESS', '(unclosed', gatewaySettings],
  ['SMTP_URL', 'https://mail.test', mailSettings],
])('a bad %s is named, and its value is not shown (%#)', (name, value, schema) => {
  const read = () => readSettings(schema, { ...required, [name]: value });
  expect(read).toThrow(new RegExp(`^${name}: [^\\n]+$`));
  expect(read).not.toThrow(value);
});

test('the manual lists every setting', () => {
  const manual = readFileSync(`${__dirname}/../../docs/server.md`, 'utf8');
  const names = [serverSettings, gatewaySettings, mailSettings].flatMap(({ shape }) =>
    Object.keys(shape),
  );
  expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
