import type { Day } from '@bakinama/core/days';
import type { BookKind } from '@bakinama/core/records';

import type { Contact } from '@/data/schema/ledger';
import type { Wording } from '@/i18n/wording';

import { fillTemplate, withoutDate, type Placeholder } from './template';

export interface Addressee extends Pick<Contact, 'name' | 'balancePaisa' | 'nextPayDate'> {
  bookKind: BookKind;
  shopName: string;
}

/** Nobody is asked for money that they do not owe. */
export function canRemind(contact: Pick<Contact, 'balancePaisa'>): boolean {
  return contact.balancePaisa > 0;
}

export function canRemindBySms(contact: Pick<Contact, 'balancePaisa' | 'phone'>): boolean {
  return canRemind(contact) && Boolean(contact.phone);
}

interface ReminderSetting {
  today: Day;
  /** The user's own wording, or nothing for the built-in one. */
  smsTemplate?: string | null;
}

/** A shop's reminder follows the template. One to a friend or relative names no shop or date. */
export function reminderText(
  { t, format }: Wording,
  contact: Addressee,
  { today, smsTemplate }: ReminderSetting,
): string {
  const { nextPayDate } = contact;
  const values: Record<Placeholder, string> = {
    shop: contact.shopName,
    name: contact.name,
    amount: format.amount(contact.balancePaisa),
    date: nextPayDate && nextPayDate >= today ? format.shortDay(nextPayDate, today) : '',
  };
  if (contact.bookKind === 'personal') return fillTemplate(t('messages.personalReminder'), values);

  const builtIn = t('messages.reminder');
  const template = smsTemplate ?? builtIn;
  return fillTemplate(
    values.date ? template : withoutDate(template, builtIn, t('messages.pleasePay')),
    values,
  );
}
