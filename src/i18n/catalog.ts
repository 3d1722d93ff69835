import type { Language } from '@bakinama/core/records';

/**
 * One area's messages, each in every language, so that a missing translation fails the type check.
 * Write a number as `{{count, number}}`, which follows the digit setting.
 */
export type Catalog<Key extends string = string> = Record<Key, Record<Language, string>>;
