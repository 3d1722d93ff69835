import { createSmsGateway, gatewaySettings } from '@bakinama/server/outlets/sms-gateway';
import { readSettings } from '@bakinama/server/settings';

import { startGateway } from '../support/server-process';
import { forThisTest } from './helpers';

const text = 'কোড: 123456\n"a" & {to} $& 100%';
let gateway;
beforeEach(async () => {
  gateway = await forThisTest(startGateway());
});

function send(path = '/send?to={to}&text={text}', settings = {}) {
  const environment = { SMS_GATEWAY_URL: gateway.url + path, ...settings };
  return createSmsGateway(readSettings(gatewaySettings, environment)).send('+8801712345678', text);
}

test('by default it fills the address and calls it with GET', async () => {
  await send('/cgi-bin/sendsms?coding=2&to={to}&text={text}');
  expect(gateway.requests).toMatchObject([
    { method: 'GET', query: { coding: '2', to: '+8801712345678', text } },
  ]);
});

test('it can post a form', async () => {
  await send('/api', {
    SMS_GATEWAY_METHOD: 'POST',
    SMS_GATEWAY_BODY: 'key=k&number={to}&message={text}',
    SMS_GATEWAY_NUMBER_FORM: 'national',
  });
  const [{ headers, body }] = gateway.requests;
  expect(headers['content-type']).toBe('application/x-www-form-urlencoded');
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    key: 'k',
    number: '01712345678',
    message: text,
  });
});

test('it can post JSON, and knows a refusal that comes with HTTP 200', async () => {
  const settings = {
    SMS_GATEWAY_METHOD: 'POST',
    SMS_GATEWAY_BODY_TYPE: 'json',
    SMS_GATEWAY_BODY: '{"msisdn":"{to}","sms":"{text}"}',
    SMS_GATEWAY_AUTHORIZATION: 'Bearer key',
    SMS_GATEWAY_NUMBER_FORM: 'international',
    SMS_GATEWAY_SUCCESS: '"status":\\s*"SUCCESS"',
  };
  gateway.reply = [200, '{"status": "SUCCESS"}'];
  await send('/api', settings);
  const [{ headers, body }] = gateway.requests;
  expect(headers).toMatchObject({
    'content-type': 'application/json',
    authorization: 'Bearer key',
  });
  expect(JSON.parse(body)).toEqual({ msisdn: '8801712345678', sms: text });

  gateway.reply = [200, '{"status": "FAILED"}'];
  await expect(send('/api', settings)).rejects.toThrow('did not take');
});

test("Kannel's queued reply is a success", async () => {
  gateway.reply = [202, '3: Queued for later delivery'];
  await expect(send()).resolves.toBeUndefined();
});

test.each([
  [200, 'OK'],
  [200, '1010: Insufficient balance'],
  [202, ''],
  [302, '0: Moved'],
  [403, 'Authorization failed for sendsms'],
  [503, '0: Accepted for delivery'],
])('%i %p is a failure', async (...reply) => {
  gateway.reply = reply;
  await expect(send()).rejects.toThrow('did not take');
});

test('a gateway that never answers is a failure', async () => {
  gateway.reply = undefined;
  const sending = send(undefined, { SMS_GATEWAY_TIMEOUT_MS: '50' });
  await expect(sending).rejects.toMatchObject({ name: 'TimeoutError' });
});
