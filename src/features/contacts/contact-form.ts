import type { Formatter } from '@bakinama/core/format';
import { addressInput, nameInput, noteInput } from '@bakinama/core/input/fields';
import { optionalAmountInput } from '@bakinama/core/input/numbers';
import { optionalPhoneInput } from '@bakinama/core/input/phone';
import { contactRoles, type BookKind, type ContactRole } from '@bakinama/core/records';
import { phonePart } from '@bakinama/core/search';
import { pick } from 'es-toolkit/object';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Contact } from '@/data/schema/ledger';

export const openingSides = ['owesYou', 'youOwe'] as const;

const fields = z.object({
  name: nameInput,
  role: z.enum(contactRoles),
  phone: optionalPhoneInput,
  photoUrl: z.string().nullable(),
  address: addressInput,
  note: noteInput,
  nextPayDate: z.iso.date().nullable(),
  opening: optionalAmountInput,
  /** Null until the user chooses. */
  openingSide: z.enum(openingSides).nullable(),
});

export type TypedContact = z.input<typeof fields>;

/** `opened` is what the fields held at first. A draft keeps it, and so knows what the user changed. */
export const contactForm = fields.extend({ opened: z.custom<TypedContact>() });

export type ContactDraft = z.input<typeof contactForm>;
type ContactValues = z.output<typeof contactForm>;
export type ContactForm = UseFormReturn<ContactDraft, unknown, ContactValues>;

export const blankContact: TypedContact = {
  name: '',
  role: 'customer',
  phone: '',
  photoUrl: null,
  address: '',
  note: '',
  nextPayDate: null,
  opening: '',
  openingSide: null,
};

/** A new contact that starts with what a search did not find. */
export function soughtContact(typed: string): TypedContact {
  return { ...blankContact, [phonePart(typed) === null ? 'name' : 'phone']: typed };
}

export function typedContact(contact: Contact, format: Formatter): TypedContact {
  return {
    ...blankContact,
    ...pick(contact, ['name', 'photoUrl', 'nextPayDate']),
    role: contact.role ?? 'customer',
    phone: format.phone(contact.phone ?? ''),
    address: contact.address ?? '',
    note: contact.note ?? '',
  };
}

export function changedFields(draft: ContactDraft) {
  return fields.keyof().options.filter((field) => draft[field] !== draft.opened[field]);
}

/** Lays a draft's changes over the contact as it is now, which a pull may have changed since. */
export function editedValues(opened: TypedContact, draft: ContactDraft | null): ContactDraft {
  return { ...opened, ...(draft && pick(draft, changedFields(draft))), opened };
}

/** A new contact's draft counts whole: it may have opened with the role of the one before. */
export function newValues(opened: TypedContact, draft: ContactDraft | null = null): ContactDraft {
  return draft && changedFields(draft).length > 0 ? draft : { ...opened, opened };
}

/** Unless the user says otherwise, a customer owes and a supplier is owed. */
export function openingSideOf({ role, openingSide }: Pick<TypedContact, 'role' | 'openingSide'>) {
  return openingSide ?? (role === 'supplier' ? 'youOwe' : 'owesYou');
}

const details = ['name', 'role', 'phone', 'photoUrl', 'address', 'note', 'nextPayDate'] as const;

export function newContactOf(values: ContactValues, bookId: string) {
  const openingPaisa = openingSideOf(values) === 'owesYou' ? values.opening : -values.opening;
  return { ...pick(values, details), bookId, openingPaisa };
}

/** Only what the user changed, so that saving never undoes a change that was pulled meanwhile. */
export function patchOf(values: ContactValues, typed: ContactDraft) {
  const changed = changedFields(typed);
  return pick(
    values,
    details.filter((field) => changed.includes(field)),
  );
}

export function addLabelKey(bookKind: BookKind, role: ContactRole = 'customer') {
  if (bookKind === 'personal') return 'contacts.addPerson';
  return role === 'supplier' ? 'contacts.addSupplier' : 'contacts.addCustomer';
}
