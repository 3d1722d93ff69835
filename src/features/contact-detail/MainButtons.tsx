import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { ContactInBook } from '@/data/contacts/reads';
import { entryTone, kindsFor } from '@/features/entries/kinds';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

import { openEntryForm } from './open-entry-form';

interface MainButtonsProps {
  contact: ContactInBook;
}

/** The two usual entries for a customer or supplier, or all four of a personal book. */
export function MainButtons({ contact }: MainButtonsProps) {
  const terms = ledgerTerms(useWording().t, contact.bookKind);
  return (
    <View className="flex-1 flex-row flex-wrap gap-2">
      {kindsFor(contact).usual.map((kind, index) => (
        <Button
          key={index}
          label={terms.entry(kind)}
          variant={index < 2 ? entryTone(kind.type) : 'secondary'}
          onPress={() => openEntryForm(contact.id, kind)}
          className="grow basis-2/5"
        />
      ))}
    </View>
  );
}
