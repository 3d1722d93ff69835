import type { Catalog } from '../catalog';

export const calculator = {
  title: { bn: 'ক্যালকুলেটর', en: 'Calculator' },
  sum: { bn: 'হিসাব', en: 'Calculation' },
  useAmount: { bn: 'এই টাকা বসান', en: 'Use amount' },
  rounded: { bn: 'পয়সায় মিলিয়ে {{amount}}', en: 'Rounded to {{amount}}' },
  memory: { bn: 'মেমরিতে আছে {{value}}', en: 'In memory: {{value}}' },
  plus: { bn: 'যোগ', en: 'Plus' },
  minus: { bn: 'বিয়োগ', en: 'Minus' },
  times: { bn: 'গুণ', en: 'Multiply' },
  divide: { bn: 'ভাগ', en: 'Divide' },
  percent: { bn: 'শতকরা', en: 'Percent' },
  equals: { bn: 'সমান', en: 'Equals' },
  point: { bn: 'দশমিক', en: 'Decimal point' },
  erase: { bn: 'এক ঘর মুছুন', en: 'Backspace' },
  clear: { bn: 'সব মুছুন', en: 'Clear' },
  memoryClear: { bn: 'মেমরি মুছুন', en: 'Clear memory' },
  memoryRecall: { bn: 'মেমরি থেকে আনুন', en: 'Recall memory' },
  memoryAdd: { bn: 'মেমরিতে যোগ', en: 'Add to memory' },
  memorySubtract: { bn: 'মেমরি থেকে বিয়োগ', en: 'Subtract from memory' },
} as const satisfies Catalog;
