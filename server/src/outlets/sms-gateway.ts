import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import type { SmsSender } from './outlets';

const numberForms = {
  e164: (phone: string) => phone,
  international: (phone: string) => phone.replace('+', ''),
  national: (phone: string) => phone.replace('+88', ''),
};

const bodyTypes = {
  form: { contentType: 'application/x-www-form-urlencoded', escape: encodeURIComponent },
  json: {
    contentType: 'application/json',
    escape: (value: string) => JSON.stringify(value).slice(1, -1),
  },
};

function isPattern(source: string): boolean {
  const [error] = attempt(() => new RegExp(source));
  return !error;
}

export const gatewaySettings = z
  .object({
    SMS_GATEWAY_URL: z
      .url({ protocol: /^https?$/, error: 'must be an http or https address' })
      .refine(
        (url) => !/^\w+:\/\/[^/?]*@/.test(url),
        'must not hold user:password@; set SMS_GATEWAY_AUTHORIZATION instead',
      ),
    SMS_GATEWAY_METHOD: z.enum(['GET', 'POST']).default('GET'),
    SMS_GATEWAY_BODY: z.string().optional(),
    SMS_GATEWAY_BODY_TYPE: z.enum(['form', 'json']).default('form'),
    SMS_GATEWAY_AUTHORIZATION: z.string().optional(),
    SMS_GATEWAY_NUMBER_FORM: z.enum(['e164', 'international', 'national']).default('e164'),
    // Kannel's "0: Accepted for delivery" and "3: Queued for later delivery".
    SMS_GATEWAY_SUCCESS: z
      .string()
      .refine(isPattern, 'must be a regular expression')
      .default('^[03]:'),
    // The phone gives up after 15 s, and should hear of the failure first.
    SMS_GATEWAY_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(10_000),
  })
  .refine(
    ({ SMS_GATEWAY_URL: url, SMS_GATEWAY_BODY: body = '' }) =>
      ['{to}', '{text}'].every((slot) => (url + body).includes(slot)),
    { path: ['SMS_GATEWAY_URL'], error: 'must hold {to} and {text}, unless SMS_GATEWAY_BODY does' },
  )
  .refine((settings) => !settings.SMS_GATEWAY_BODY || settings.SMS_GATEWAY_METHOD === 'POST', {
    path: ['SMS_GATEWAY_BODY'],
    error: 'needs SMS_GATEWAY_METHOD=POST',
  });

/** Its code is all that is logged: a gateway's reply may repeat the number and the message. */
class GatewayRefusal extends Error {
  constructor(readonly code: string) {
    super('The SMS gateway did not take the message');
  }
}

export function createSmsGateway(settings: z.infer<typeof gatewaySettings>): SmsSender {
  const { SMS_GATEWAY_BODY: body, SMS_GATEWAY_AUTHORIZATION: authorization } = settings;
  const bodyType = bodyTypes[settings.SMS_GATEWAY_BODY_TYPE];
  const success = new RegExp(settings.SMS_GATEWAY_SUCCESS);
  const headers = {
    ...(body && { 'Content-Type': bodyType.contentType }),
    ...(authorization && { Authorization: authorization }),
  };

  return {
    async send(phone, text) {
      const to = numberForms[settings.SMS_GATEWAY_NUMBER_FORM](phone);
      function fill(template: string, escape: (value: string) => string): string {
        return template.replace(/\{to\}|\{text\}/g, (slot) => escape(slot === '{to}' ? to : text));
      }

      const reply = await fetch(fill(settings.SMS_GATEWAY_URL, encodeURIComponent), {
        method: settings.SMS_GATEWAY_METHOD,
        headers,
        body: body && fill(body, bodyType.escape),
        redirect: 'manual',
        signal: AbortSignal.timeout(settings.SMS_GATEWAY_TIMEOUT_MS),
      });
      const answer = (await reply.text()).trim();
      if (!reply.ok) throw new GatewayRefusal(`HTTP_${reply.status}`);
      if (!success.test(answer)) throw new GatewayRefusal('NOT_THE_SUCCESS_PATTERN');
    },
  };
}
