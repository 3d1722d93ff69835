import { union } from 'es-toolkit/array';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { Choices } from '@/components/ui/Choices';
import type { Book } from '@/data/schema/shops';
import { categoryName } from '@/i18n/category-name';
import { useWording } from '@/providers/WordingProvider';

import { builtInCategories, type CashControl } from './cash-form';
import { useRecentCategories } from './queries';

const NEW_CATEGORY = '';

interface CategoryFieldProps {
  control: CashControl;
  book: Book;
}

/** The built-in categories and the user's own, with a way to type a new one. */
export function CategoryField({ control, book }: CategoryFieldProps) {
  const { t } = useWording();
  const direction = useWatch({ control, name: 'direction' });
  const { value, onChange } = useController({ control, name: 'category' }).field;
  const recent = useRecentCategories(book.id, direction).data ?? [];
  const [isTyping, setIsTyping] = useState(false);

  const known = union(
    [...builtInCategories(book.kind, direction), ...recent],
    isTyping ? [] : [value],
  );
  const options = [
    ...known.map((category) => ({ value: category, label: categoryName(t, category) })),
    { value: NEW_CATEGORY, label: t('cash.ownCategory') },
  ];
  function choose(category: string) {
    setIsTyping(category === NEW_CATEGORY);
    onChange(category);
  }

  return (
    <>
      <Field label={t('cash.category')}>
        <Choices
          label={t('cash.category')}
          options={options}
          value={isTyping ? NEW_CATEGORY : value}
          onChange={choose}
        />
      </Field>
      {isTyping && (
        <TextField control={control} name="category" label={t('cash.ownCategoryName')} autoFocus />
      )}
    </>
  );
}
