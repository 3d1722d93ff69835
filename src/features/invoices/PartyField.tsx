import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { PickerField } from '@/components/forms/PickerField';
import { IconButton } from '@/components/ui/IconButton';
import { ContactChooser } from '@/features/contacts/ContactChooser';
import { useContact } from '@/features/contacts/queries';
import { partyLabel } from '@/i18n/invoice-terms';
import { useWording } from '@/providers/WordingProvider';

import type { InvoiceFieldProps } from './invoice-form';

interface PartyFieldProps extends InvoiceFieldProps {
  isChoosing: boolean;
  onChoosingChange(isChoosing: boolean): void;
}

/** The customer of a sale or the supplier of a purchase. */
export function PartyField({ control, kind, isChoosing, onChoosingChange }: PartyFieldProps) {
  const { t } = useWording();
  const {
    field: { value: contactId, onChange },
    fieldState: { error },
  } = useController({ control, name: 'contactId' });
  const contact = useContact(contactId ?? '').data;
  return (
    <View className="flex-row gap-1">
      <View className="flex-1">
        <PickerField
          label={partyLabel(t, kind)}
          text={contact?.name ?? t('invoices.chooseContact')}
          icon="account-outline"
          error={error?.message}
          onPress={() => onChoosingChange(true)}
        />
      </View>
      {contactId !== null && (
        <View className="justify-center pt-6">
          <IconButton
            icon="close"
            label={t('invoices.clearContact')}
            onPress={() => onChange(null)}
          />
        </View>
      )}
      {isChoosing && (
        <ContactChooser
          role={kind === 'sale' ? 'customer' : 'supplier'}
          onChoose={({ id }) => onChange(id)}
          onClose={() => onChoosingChange(false)}
        />
      )}
    </View>
  );
}
