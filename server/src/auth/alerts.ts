import { Refusal } from '@bakinama/core/api/refusal';

import type { Context } from '../context';
import { describeError } from '../log';
import { EVERYONE } from '../rate-limits';

const alerts = {
  gatewayFailing: {
    subject: 'Bakinama: the SMS gateway is failing',
    text: 'A sign-in code could not be sent. Check the gateway, its balance and the server log.',
  },
  capReached: {
    subject: 'Bakinama: the daily SMS cap is reached',
    text: 'No sign-in code is being sent. Look for abuse, or raise SMS_DAILY_CAP.',
  },
};

type Alert = keyof typeof alerts;

async function mailHourly({ mail, limits }: Context, alert: Alert): Promise<void> {
  if (!mail) return;
  await limits.alert.take(EVERYONE);
  try {
    await mail.send(alerts[alert].subject, alerts[alert].text);
  } catch (error) {
    await limits.alert.giveBack(EVERYONE);
    throw error;
  }
}

/** Mails the operator in the background, at most once an hour across all server processes. */
export function alertOperator(context: Context, alert: Alert): void {
  mailHourly(context, alert).catch((error: unknown) => {
    if (error instanceof Refusal) return;
    context.log.error(describeError(error), 'The alert could not be mailed');
  });
}
