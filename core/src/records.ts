import { z } from 'zod';

import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT_PAISA,
  MAX_INVOICE_LINES,
  MAX_INVOICE_NO,
  MAX_INVOICE_PREFIX_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_QUANTITY,
} from './limits';
import { fromThousandths, toThousandths } from './money';
import { isStorable } from './text';

function text(maxLength: number) {
  return z.string().max(maxLength).refine(isStorable, 'Holds a character that is not text');
}

/** Left out or null on the wire; always null in a stored row. */
function optional<T extends z.ZodType>(schema: T) {
  return schema.nullish();
}

const id = z.guid().toLowerCase();
const name = text(MAX_NAME_LENGTH).regex(/\S/, 'Must not be blank');
const note = text(MAX_NOTE_LENGTH);
const address = text(MAX_ADDRESS_LENGTH);
const instant = z.int().min(-8.64e15).max(8.64e15);
const day = z.iso.date().refine((value) => !value.startsWith('0000'), 'There is no year zero');
const paisa = z.int().min(0).max(MAX_AMOUNT_PAISA);
const amountPaisa = paisa.min(1);
const photoUrl = z.string().regex(/^\/media\/[0-9a-f]{64}$/);
const invoiceNo = z.int().min(1).max(MAX_INVOICE_NO);
const quantity = z
  .number()
  .min(-MAX_QUANTITY)
  .max(MAX_QUANTITY)
  .refine((value) => fromThousandths(toThousandths(value)) === value, 'Has over three decimals');

export const languages = ['bn', 'en'] as const;
export const digitStyles = ['bn', 'latin'] as const;
export const bookKinds = ['ledger', 'cash', 'personal'] as const;
export const contactRoles = ['customer', 'supplier'] as const;
export const entryTypes = ['credit', 'payment'] as const;
export const entryPurposes = ['regular', 'debt', 'opening', 'writeOff'] as const;
export const entryEditKinds = ['edit', 'delete', 'restore'] as const;
export const cashDirections = ['in', 'out'] as const;
export const stockReasons = ['sale', 'purchase', 'adjust', 'reversal'] as const;
export const invoiceKinds = ['sale', 'purchase'] as const;
export const invoiceStatuses = ['active', 'deleted'] as const;

/** The type of the Shop that only holds a personal book. */
export const PERSONAL_SHOP_TYPE = 'personal';

/** What a user can change in a ledger entry, and so what its history keeps. */
const entryValues = z.object({
  type: z.enum(entryTypes),
  purpose: z.enum(entryPurposes),
  amountPaisa,
  date: instant,
  day,
  note: optional(note),
  photoUrl: optional(photoUrl),
  deleted: z.boolean(),
});

const invoiceLine = z.object({
  /** Absent on a free-text line. */
  productId: optional(id),
  name,
  unit: optional(text(MAX_NAME_LENGTH)),
  qty: quantity.positive(),
  unitPricePaisa: paisa,
  unitCostPaisa: paisa,
});

/** The synced fields of every record, parents before children. */
export const recordSchemas = {
  User: z.object({
    id,
    displayName: text(MAX_NAME_LENGTH),
    language: z.enum(languages),
    digitStyle: z.enum(digitStyles),
    reminderTime: z.iso.time({ precision: -1 }),
    /** Null means the built-in wording of the current language. */
    smsTemplate: optional(note),
  }),
  Shop: z.object({
    id,
    name,
    type: name,
    address: optional(address),
    invoicePrefix: text(MAX_INVOICE_PREFIX_LENGTH),
    nextInvoiceNo: invoiceNo,
    createdAt: instant,
  }),
  Book: z.object({
    id,
    shopId: id,
    kind: z.enum(bookKinds),
    name,
    archived: z.boolean(),
    /** True for the books that were created with their shop. */
    isMain: optional(z.boolean()),
  }),
  Contact: z.object({
    id,
    bookId: id,
    name,
    /** Null reads as a customer. */
    role: optional(z.enum(contactRoles)),
    phone: optional(text(MAX_PHONE_LENGTH)),
    photoUrl: optional(photoUrl),
    address: optional(address),
    note: optional(note),
    nextPayDate: optional(day),
    /** The last day on which a reminder to this contact was opened. */
    remindedOn: optional(day),
    archived: z.boolean(),
    deleted: z.boolean(),
  }),
  Product: z.object({
    id,
    shopId: id,
    name,
    unit: text(MAX_NAME_LENGTH),
    buyPricePaisa: paisa,
    sellPricePaisa: paisa,
    lowStockAt: optional(quantity),
    deleted: z.boolean(),
  }),
  Invoice: z.object({
    id,
    shopId: id,
    number: name,
    runningNo: optional(invoiceNo),
    kind: z.enum(invoiceKinds),
    contactId: optional(id),
    lines: z.array(invoiceLine).min(1).max(MAX_INVOICE_LINES),
    discountPaisa: paisa,
    totalPaisa: paisa,
    paidPaisa: paisa,
    status: z.enum(invoiceStatuses),
    date: instant,
    day,
  }),
  LedgerEntry: z.object({
    id,
    contactId: id,
    bookId: id,
    invoiceId: optional(id),
    ...entryValues.shape,
  }),
  EntryEdit: z.object({
    id,
    entryId: id,
    kind: z.enum(entryEditKinds),
    before: entryValues,
    after: entryValues,
    date: instant,
    day,
  }),
  CashEntry: z.object({
    id,
    bookId: id,
    direction: z.enum(cashDirections),
    category: name,
    amountPaisa,
    date: instant,
    day,
    note: optional(note),
    invoiceId: optional(id),
    deleted: z.boolean(),
  }),
  StockMove: z.object({
    id,
    productId: id,
    qtyDelta: quantity,
    reason: z.enum(stockReasons),
    note: optional(note),
    invoiceId: optional(id),
    date: instant,
    day,
  }),
};

export type TableName = keyof typeof recordSchemas;
export const tableNames = Object.keys(recordSchemas) as TableName[];

/** A record as it is created: optional fields may be left out. */
export type NewRecord<T extends TableName> = z.infer<(typeof recordSchemas)[T]>;

export type Language = (typeof languages)[number];
export type DigitStyle = (typeof digitStyles)[number];
export type BookKind = (typeof bookKinds)[number];
export type ContactRole = (typeof contactRoles)[number];
export type EntryType = (typeof entryTypes)[number];
export type EntryPurpose = (typeof entryPurposes)[number];
export type CashDirection = (typeof cashDirections)[number];
export type InvoiceKind = (typeof invoiceKinds)[number];
export type EntryValues = z.infer<typeof entryValues>;
export type InvoiceLine = z.infer<typeof invoiceLine>;
export type Settings = Required<Omit<NewRecord<'User'>, 'id'>>;

/** An account's User row starts with these values, at `updatedAt` 0. */
export const defaultSettings: Settings = {
  displayName: '',
  language: 'bn',
  digitStyle: 'bn',
  reminderTime: '09:00',
  smsTemplate: null,
};
