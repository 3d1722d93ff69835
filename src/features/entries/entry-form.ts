import { optionalSumInput, sumInput } from '@bakinama/core/calculator/amount';
import { datedOn, type Day } from '@bakinama/core/days';
import type { Formatter } from '@bakinama/core/format';
import { dayInput, noteInput } from '@bakinama/core/input/fields';
import { entryPurposes, entryTypes } from '@bakinama/core/records';
import { pickBy } from 'es-toolkit/object';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { outstandingFor, type EntryKind } from '@/data/entries/kinds';
import type { EntryPatch } from '@/data/entries/writes';
import type { LedgerEntry } from '@/data/schema/ledger';
import { messageKey } from '@/i18n/wording';

export const entryKind = z.object({ type: z.enum(entryTypes), purpose: z.enum(entryPurposes) });

/** `balancePaisa` is the contact's balance without the entry that is being typed. */
export function entrySchema(today: Day, balancePaisa: number) {
  return entryKind
    .extend({
      amount: sumInput,
      /** Null until "Paid now" is chosen. */
      paidNow: optionalSumInput.nullable(),
      /** Null is whatever day it is when the entry is saved. */
      day: dayInput(today).nullable(),
      note: noteInput,
      photoUrl: z.string().nullable(),
      /** The entry as it was when editing began. A draft keeps it, to tell what the user changed. */
      original: z.custom<LedgerEntry>().nullable(),
    })
    .refine(
      ({ type, purpose, amount, original }) =>
        purpose !== 'writeOff' ||
        amount <= outstandingFor(type, balancePaisa) ||
        // Later entries may have left less owing than was forgiven, and that can still be edited.
        (type === original?.type && amount <= original.amountPaisa),
      { path: ['amount'], message: messageKey('entries.overBalance') },
    );
}

export type TypedEntry = z.input<ReturnType<typeof entrySchema>>;
export type ValidEntry = z.output<ReturnType<typeof entrySchema>>;
export type EntryFormState = UseFormReturn<TypedEntry, unknown, ValidEntry>;

export function blankEntry({ type, purpose }: EntryKind, amount = ''): TypedEntry {
  return {
    type,
    purpose,
    amount,
    paidNow: null,
    day: null,
    note: '',
    photoUrl: null,
    original: null,
  };
}

export function typedEntry(entry: LedgerEntry, format: Formatter): TypedEntry {
  const { day, note, photoUrl } = entry;
  const blank = blankEntry(entry, format.typedAmount(entry.amountPaisa));
  return { ...blank, day, note: note ?? '', photoUrl, original: entry };
}

/** Only what the user changed, so that another phone's edit of a different field stands. */
export function changesTo(original: LedgerEntry, values: ValidEntry): EntryPatch {
  const { type, purpose, amount: amountPaisa, day, note, photoUrl } = values;
  const fields = { type, purpose, amountPaisa, note, photoUrl };
  return {
    ...pickBy(fields, (value, field) => value !== original[field]),
    ...(day !== null && day !== original.day && datedOn(day, original.date)),
  };
}
