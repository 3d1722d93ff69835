import type { Sessions } from '@/session/types';

export interface SentCode {
  phone: string;
  /** When another code may be asked for. */
  resendAt: number;
}

export async function sendCode(sessions: Sessions, phone: string): Promise<SentCode> {
  const { retryAfterSeconds } = await sessions.requestCode(phone);
  return { phone, resendAt: Date.now() + retryAfterSeconds * 1000 };
}

export function secondsUntilResend({ resendAt }: SentCode): number {
  return Math.max(0, Math.ceil((resendAt - Date.now()) / 1000));
}
