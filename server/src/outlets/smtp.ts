import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { OperatorMail } from './outlets';

export const mailSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps address' }).optional(),
  ALERT_EMAIL_TO: z.string().default('postmaster@localhost'),
  ALERT_EMAIL_FROM: z.string().optional(),
});

export function createSmtpMail(settings: z.infer<typeof mailSettings>): OperatorMail | undefined {
  if (!settings.SMTP_URL) return undefined;
  const { ALERT_EMAIL_TO: to, ALERT_EMAIL_FROM: from = to } = settings;
  const transport = createTransport(settings.SMTP_URL);
  return {
    async send(subject, text) {
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
