import type { Locale } from '@bakinama/core/format';

import { createSessions } from '@/session/sessions';
import type { Session } from '@/session/types';

import { createNodeDevices } from '../node/devices';

/** The newest sign-in code that a development server's stand-in gateway got for a number. */
export async function lastCode(apiUrl: string, phone: string): Promise<string> {
  const reply = await fetch(`${apiUrl}/dev/sms?${new URLSearchParams({ to: phone })}`);
  const [newest] = (await reply.json()) as { text: string }[];
  const code = newest?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code was sent to ${phone}`);
  return code;
}

interface HeadlessSignIn {
  apiUrl: string;
  phone: string;
  locale: Locale;
}

/** Signs in on a phone without a screen, runs `job` on it, and backs up what it wrote. */
export async function onHeadlessPhone<T>(
  { apiUrl, phone, locale }: HeadlessSignIn,
  job: (session: Session) => Promise<T>,
): Promise<T> {
  const sessions = createSessions(createNodeDevices(apiUrl));
  try {
    await sessions.start();
    await sessions.requestCode(phone);
    await sessions.signIn({ phone, code: await lastCode(apiUrl, phone) }, locale);
    const { session } = sessions.state.getState();
    if (!session) throw new Error('Signing in opened no session');
    await session.sync.whenIdle();

    const result = await job(session);
    session.sync.nudge();
    await session.sync.whenIdle();
    const { pending, activity } = session.sync.status.getState();
    if (pending > 0) throw new Error(`${pending} actions were not backed up: ${activity}`);
    return result;
  } finally {
    await sessions.stop();
  }
}
