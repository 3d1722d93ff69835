import { categoryName } from '@/i18n/category-name';
import type { Wording } from '@/i18n/wording';

const labels = {
  name: 'common.name',
  displayName: 'common.name',
  phone: 'common.phone',
  address: 'common.address',
  note: 'common.note',
  amountPaisa: 'common.amount',
  day: 'common.date',
  date: 'common.date',
  nextPayDate: 'terms.paymentDate',
  archived: 'common.archived',
  language: 'common.language',
  digitStyle: 'common.digits',
  reminderTime: 'more.reminderTime',
  smsTemplate: 'messages.templateTitle',
  invoicePrefix: 'shops.invoicePrefix',
  nextInvoiceNo: 'shops.nextInvoiceNo',
  category: 'cash.category',
  photoUrl: 'backup.fieldPhoto',
  deleted: 'backup.fieldDeleted',
  buyPricePaisa: 'stock.buyPrice',
  sellPricePaisa: 'stock.sellPrice',
  unit: 'stock.unit',
  lowStockAt: 'stock.lowStockAt',
  type: 'backup.fieldKind',
  purpose: 'backup.fieldKind',
  role: 'backup.fieldKind',
  direction: 'backup.fieldKind',
} as const;

/** Their stored values mean nothing to the user, so only the field is named. */
const codedFields = ['photoUrl', 'type', 'purpose', 'role', 'direction', 'language', 'digitStyle'];
const dayFields = ['day', 'nextPayDate', 'remindedOn'];

export function fieldLabel({ t }: Wording, field: string): string {
  return t(labels[field as keyof typeof labels] ?? 'backup.fieldOther');
}

/** A synced field's value in plain words, or null if it has none. */
export function fieldValue({ t, format }: Wording, field: string, value: unknown): string | null {
  if (codedFields.includes(field)) return null;
  if (value === null || value === '') return t('backup.empty');
  if (typeof value === 'boolean') return t(value ? 'backup.yes' : 'backup.no');
  if (typeof value === 'number') {
    if (field === 'date') return format.time(value);
    return field.endsWith('Paisa') ? format.money(value) : format.number(value);
  }
  const text = String(value);
  if (dayFields.includes(field)) return format.day(text);
  if (field === 'category') return categoryName(t, text);
  return field === 'phone' ? format.phone(text) : text;
}
