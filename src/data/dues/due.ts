import type { Day } from '@bakinama/core/days';
import { sql, type SQL } from 'drizzle-orm';

import { isListed } from '../contacts/conditions';
import { contacts, type Contact } from '../schema/ledger';

const { nextPayDate, balancePaisa } = contacts;

export type DatedBalance = Pick<Contact, 'nextPayDate' | 'balancePaisa'>;

/** What I will get and what I owe, which are never netted. */
export const dueSides = ['toGet', 'toPay'] as const;
export type DueSide = (typeof dueSides)[number];

export function sideOf(contact: Pick<Contact, 'balancePaisa'>): DueSide {
  return contact.balancePaisa > 0 ? 'toGet' : 'toPay';
}

/** Contacts whose date has come by `day`, on either side. */
export function isDueOn(day: Day): SQL {
  return sql`(${nextPayDate} <= ${day} and ${balancePaisa} <> 0 and ${isListed})`;
}

/** Settling a balance hides its date without erasing it. A new account has had nothing to settle. */
export function shownPayDate(contact: Contact): Day | null {
  return contact.balancePaisa === 0 && contact.lastEntryDay !== null ? null : contact.nextPayDate;
}

/** Whether an account whose date has come was paid down, but not off. */
export function isPartPaymentOfDue(before: DatedBalance, afterPaisa: number, today: Day): boolean {
  return (
    before.nextPayDate !== null &&
    before.nextPayDate <= today &&
    Math.sign(afterPaisa) === Math.sign(before.balancePaisa) &&
    Math.abs(afterPaisa) < Math.abs(before.balancePaisa)
  );
}
