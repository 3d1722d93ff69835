import { searchKey } from '@bakinama/core/search';
import { findKey } from 'es-toolkit/object';
import type { TFunction } from 'i18next';

import { categories } from './messages/categories';

export type BuiltInCategory = keyof typeof categories;

function isBuiltIn(category: string): category is BuiltInCategory {
  return Object.hasOwn(categories, category);
}

/** A cash entry stores a built-in category by its key, and the user's own as it was typed. */
export function categoryName(t: TFunction, category: string): string {
  return isBuiltIn(category) ? t(`categories.${category}`) : category;
}

/** Typing the name of a built-in category, in either language, or of an `own` one means that one. */
export function storedCategory(typed: string, own: string[]): string {
  const key = searchKey(typed);
  const isTyped = (name: string) => key !== '' && searchKey(name) === key;
  const builtIn = findKey(categories, (names) => Object.values(names).some(isTyped));
  return builtIn ?? own.find(isTyped) ?? typed;
}
