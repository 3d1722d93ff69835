import {
  contactRoles,
  entryEditKinds,
  entryPurposes,
  entryTypes,
  type EntryValues,
} from '@bakinama/core/records';
import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { datedColumns, flag, syncedColumns } from './synced-columns';

export const contacts = sqliteTable(
  'Contact',
  {
    ...syncedColumns,
    bookId: text().notNull(),
    name: text().notNull(),
    role: text({ enum: contactRoles }),
    phone: text(),
    photoUrl: text(),
    address: text(),
    note: text(),
    nextPayDate: text(),
    remindedOn: text(),
    archived: flag().notNull(),
    deleted: flag().notNull(),

    // Derived on this phone.
    searchKey: text().notNull(),
    soundKey: text().notNull(),
    addressKey: text(),
    addressSoundKey: text(),
    balancePaisa: integer().notNull().default(0),
    lastEntryDay: text(),
    /** The instant of the last entry, or of the last change to a contact that has none. */
    activeAt: integer().notNull().default(0),
  },
  (contact) => [
    index('Contact_recent').on(contact.bookId, contact.activeAt, contact.id),
    index('Contact_name').on(contact.bookId, contact.searchKey, contact.id),
    index('Contact_balance').on(
      contact.bookId,
      contact.balancePaisa,
      contact.id,
      contact.archived,
      contact.deleted,
    ),
    index('Contact_due').on(contact.nextPayDate).where(isNotNull(contact.nextPayDate)),
  ],
);

export const ledgerEntries = sqliteTable(
  'LedgerEntry',
  {
    ...syncedColumns,
    contactId: text().notNull(),
    bookId: text().notNull(),
    invoiceId: text(),
    type: text({ enum: entryTypes }).notNull(),
    purpose: text({ enum: entryPurposes }).notNull(),
    amountPaisa: integer().notNull(),
    ...datedColumns,
    note: text(),
    photoUrl: text(),
    deleted: flag().notNull(),

    // Derived on this phone.
    /** What the entry adds to its contact's balance: zero once it is deleted. */
    signedPaisa: integer().notNull(),
    searchKey: text(),
  },
  (entry) => [
    index('LedgerEntry_contact').on(
      entry.contactId,
      entry.deleted,
      entry.day,
      entry.date,
      entry.id,
      entry.signedPaisa,
      entry.purpose,
    ),
    index('LedgerEntry_book').on(entry.bookId, entry.purpose, entry.day, entry.signedPaisa),
    // A search of the whole book reads these two instead of the table.
    index('LedgerEntry_note')
      .on(entry.bookId, entry.day, entry.date, entry.searchKey)
      .where(isNotNull(entry.searchKey)),
    index('LedgerEntry_amount').on(entry.amountPaisa, entry.bookId, entry.day, entry.date),
    index('LedgerEntry_invoice').on(entry.invoiceId).where(isNotNull(entry.invoiceId)),
  ],
);

export const entryEdits = sqliteTable(
  'EntryEdit',
  {
    ...syncedColumns,
    entryId: text().notNull(),
    kind: text({ enum: entryEditKinds }).notNull(),
    before: text({ mode: 'json' }).$type<EntryValues>().notNull(),
    after: text({ mode: 'json' }).$type<EntryValues>().notNull(),
    ...datedColumns,
  },
  (edit) => [index('EntryEdit_entry').on(edit.entryId)],
);

export type Contact = typeof contacts.$inferSelect;
export type LedgerEntry = typeof ledgerEntries.$inferSelect;
export type EntryEdit = typeof entryEdits.$inferSelect;
