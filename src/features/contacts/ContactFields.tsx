import { contactRoles } from '@bakinama/core/records';
import { router } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { Choices } from '@/components/ui/Choices';
import { PayDateSheet } from '@/features/dues/PayDateSheet';
import { PhotoButton } from '@/features/photos/PhotoButton';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

import { IdentityFields, type IdentityFieldsProps } from './IdentityFields';
import { PhoneBookImport } from './PhoneBookImport';

interface ContactFieldsProps extends PropsWithChildren, Omit<IdentityFieldsProps, 'onChoose'> {
  keepDraft(): Promise<unknown>;
}

/** Every detail of a contact. Children go after the address. */
export function ContactFields({ keepDraft, children, ...identity }: ContactFieldsProps) {
  const { t, format } = useWording();
  const isCramped = useIsCramped();
  const { bookKind } = identity;
  const { control } = identity.form;
  const { value: photoUrl, onChange: setPhoto } = useController({
    control,
    name: 'photoUrl',
  }).field;
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const { value: day, onChange: setDay } = useController({ control, name: 'nextPayDate' }).field;
  const [isPickingDay, setIsPickingDay] = useState(false);
  const roles = contactRoles.map((value) => ({ value, label: t(`contacts.${value}`) }));

  return (
    <>
      <View className="flex-row items-center gap-3">
        <PhotoButton
          shape={isCramped ? 'small' : 'portrait'}
          label={t('contacts.photo')}
          value={photoUrl}
          onChange={setPhoto}
          keepDraft={keepDraft}
        />
        <View className="flex-1 items-start">
          {bookKind !== 'personal' && (
            <Choices label={t('contacts.role')} options={roles} value={role} onChange={setRole} />
          )}
          <PhoneBookImport form={identity.form} />
        </View>
      </View>
      <IdentityFields {...identity} onChoose={({ id }) => router.push(`/contacts/${id}`)} />
      {children}
      <PickerField
        label={ledgerTerms(t, bookKind).label('payDate')}
        text={day ? format.day(day) : t('contacts.noDate')}
        icon="calendar-outline"
        onPress={() => setIsPickingDay(true)}
      />
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
        multiline
      />
      {isPickingDay && (
        <PayDateSheet
          value={day}
          bookKind={bookKind}
          onChange={setDay}
          onClose={() => setIsPickingDay(false)}
        />
      )}
    </>
  );
}
