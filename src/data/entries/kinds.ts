import type { EntryPurpose, EntryType } from '@bakinama/core/records';

/** What an entry is: its type moves the balance, and its purpose says why. */
export interface EntryKind {
  type: EntryType;
  purpose: EntryPurpose;
}

export function oppositeType(type: EntryType): EntryType {
  return type === 'credit' ? 'payment' : 'credit';
}

/** Credit given or taken, as against paying it off. */
export function isLoan({ type, purpose }: EntryKind): boolean {
  return purpose === (type === 'credit' ? 'regular' : 'debt');
}

/** How much of a balance an entry of this type can pay off. */
export function outstandingFor(type: EntryType, balancePaisa: number): number {
  return Math.max(0, type === 'payment' ? balancePaisa : -balancePaisa);
}
