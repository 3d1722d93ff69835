import { readPhone } from '@bakinama/core/input/phone';
import { uniq } from 'es-toolkit/array';
import { useState } from 'react';

import { MenuSheet } from '@/components/feedback/MenuSheet';
import { Button } from '@/components/ui/Button';
import { useTask } from '@/hooks/use-task';
import { useDevices } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import type { ContactForm } from './contact-form';

interface PhoneBookImportProps {
  form: ContactForm;
}

/** Fills the name and number from the phone book. What does not fit shows its error at once. */
export function PhoneBookImport({ form }: PhoneBookImportProps) {
  const { t, format } = useWording();
  const { phoneBook, system } = useDevices();
  const [numbers, setNumbers] = useState<string[]>([]);

  function fill(field: 'name' | 'phone', text: string) {
    form.setValue(field, text, { shouldValidate: true });
  }

  function asWrittenHere(number: string): string {
    const reading = readPhone(number);
    return 'value' in reading ? format.phone(reading.value) : number;
  }

  const [pick] = useTask(async () => {
    const picked = await phoneBook.pick();
    if (picked.status === 'denied') {
      showToast({
        kind: 'failure',
        message: t('contacts.phoneBookDenied'),
        actions: [{ label: t('common.openSettings'), onPress: () => system.openSettings() }],
      });
    }
    if (picked.status !== 'picked') return;

    // Messaging apps add the same number again in their own form.
    const [first = '', ...others] = uniq(picked.value.numbers.map(asWrittenHere));
    if (picked.value.name) fill('name', picked.value.name);
    // The last person's number must not stay beside this name.
    fill('phone', others.length > 0 ? '' : first);
    if (others.length > 0) setNumbers([first, ...others]);
    if (first === '') showToast({ kind: 'failure', message: t('contacts.noNumber') });
  });

  return (
    <>
      <Button
        variant="plain"
        className="-ml-2 max-w-full"
        icon="contacts-outline"
        label={t('contacts.import')}
        onPress={pick}
      />
      {numbers.length > 0 && (
        <MenuSheet
          title={t('contacts.chooseNumber')}
          onClose={() => setNumbers([])}
          items={numbers.map((number) => ({
            title: number,
            icon: 'phone-outline',
            onPress: () => fill('phone', number),
          }))}
        />
      )}
    </>
  );
}
