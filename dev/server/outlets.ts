import { mobileInput } from '@bakinama/core/input/phone';
import type { OperatorMail, SmsSender } from '@bakinama/server/outlets/outlets';

/** Where a real gateway cuts a Bengali message. */
const SMS_UNITS = 70;

interface ReceivedSms {
  to: string;
  text: string;
  at: number;
}

export interface StandInSms extends SmsSender {
  /** While set, every message is refused. */
  failing: boolean;
  /** Newest first; only those to `phone`, in any of its forms, if it is given. */
  received(phone?: string): ReceivedSms[];
  lastCode(phone: string): string | undefined;
}

export interface StandInMail extends OperatorMail {
  /** Newest first. */
  received: { subject: string; text: string }[];
}

export function createStandInSms(): StandInSms {
  const messages: ReceivedSms[] = [];
  const sms: StandInSms = {
    failing: false,
    async send(to, text) {
      if (sms.failing) throw new Error('The stand-in gateway is set to fail');
      messages.unshift({ to, text: text.slice(0, SMS_UNITS), at: Date.now() });
    },
    received(phone) {
      const wanted = mobileInput.safeParse(phone).data;
      return messages.filter(({ to }) => phone === undefined || to === wanted);
    },
    lastCode: (phone) => sms.received(phone)[0]?.text.match(/\d{6}/)?.[0],
  };
  return sms;
}

export function createStandInMail(): StandInMail {
  const received: StandInMail['received'] = [];
  return {
    received,
    async send(subject, text) {
      received.unshift({ subject, text });
    },
  };
}
