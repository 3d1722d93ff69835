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

/** What to store for a category. Typing a built-in one's name, in either language, means that one. */
export function storedCategory(typed: string): string {
  const isNamed = (names: Record<string, string>) =>
    Object.values(names).some((name) => searchKey(name) === searchKey(typed));
  return findKey(categories, isNamed) ?? typed;
}
