import type { BookKind } from '@bakinama/core/records';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Choices } from '@/components/ui/Choices';
import { AmountField } from '@/features/calculator/AmountField';
import { useWording } from '@/providers/WordingProvider';

import { openingSideOf, openingSides, type ContactForm } from './contact-form';

interface OpeningFieldsProps {
  control: ContactForm['control'];
  bookKind: BookKind;
}

/** What was owed before the book began, and by whom. */
export function OpeningFields({ control, bookKind }: OpeningFieldsProps) {
  const { t } = useWording();
  const role = useWatch({ control, name: 'role' });
  const { value: openingSide, onChange } = useController({ control, name: 'openingSide' }).field;
  return (
    <View className="gap-1">
      <AmountField
        control={control}
        name="opening"
        label={t(bookKind === 'personal' ? 'contacts.openingLoan' : 'contacts.opening')}
        placeholder={t('common.optional')}
      />
      <Choices
        label={t('contacts.openingSide')}
        options={openingSides.map((side) => ({ value: side, label: t(`terms.${side}`) }))}
        value={openingSideOf({ role, openingSide })}
        onChange={onChange}
      />
    </View>
  );
}
