import type { Day } from '@bakinama/core/days';
import { dayInput, nameInput, noteInput } from '@bakinama/core/input/fields';
import { amountInput } from '@bakinama/core/input/numbers';
import { cashDirections, type BookKind, type CashDirection } from '@bakinama/core/records';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { storedCategory, type BuiltInCategory } from '@/i18n/category-name';

type Categories = Record<CashDirection, BuiltInCategory[]>;

const shopCategories: Categories = {
  in: ['sale', 'service', 'other'],
  out: ['purchase', 'rent', 'wages', 'bills', 'transport', 'snacks', 'other'],
};

const personalCategories: Categories = {
  in: ['salary', 'business', 'remittance', 'gift', 'other'],
  out: ['groceries', 'rent', 'bills', 'transport', 'health', 'education', 'mobile', 'other'],
};

export function builtInCategories(bookKind: BookKind, direction: CashDirection): string[] {
  return (bookKind === 'personal' ? personalCategories : shopCategories)[direction];
}

export function cashForm(today: Day, ownCategories: string[]) {
  return z.object({
    direction: z.enum(cashDirections),
    amountPaisa: amountInput,
    category: nameInput.transform((typed) => storedCategory(typed, ownCategories)),
    day: dayInput(today),
    note: noteInput,
  });
}

export type TypedCash = z.input<ReturnType<typeof cashForm>>;
export type CashValues = z.output<ReturnType<typeof cashForm>>;
export type CashControl = Control<TypedCash, unknown, CashValues>;
