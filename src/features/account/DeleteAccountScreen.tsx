import { mobileInput } from '@bakinama/core/input/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { troubleOf, type Trouble } from '@/api/errors';
import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useSubmit } from '@/hooks/use-submit';
import { messageKey } from '@/i18n/wording';
import { useSession, useSessions } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

function confirmationForm(ownPhone: string) {
  return z.object({
    phone: mobileInput.refine((phone) => phone === ownPhone, messageKey('account.otherNumber')),
  });
}

export function DeleteAccountScreen() {
  const { t } = useWording();
  const sessions = useSessions();
  const { account } = useSession();
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const form = useForm({
    resolver: zodResolver(confirmationForm(account.phone)),
    defaultValues: { phone: '' },
  });

  const [submit, isDeleting] = useSubmit(form, () =>
    sessions.deleteAccount().catch((error: unknown) => {
      if (troubleOf(error) === 'phoneTrouble') throw error;
      setTrouble(troubleOf(error));
      return 'stay' as const;
    }),
  );

  return (
    <Screen
      title={t('account.delete')}
      footer={
        <Button
          variant="red"
          label={t('account.deleteForever')}
          isBusy={isDeleting}
          onPress={submit}
          className="flex-1"
        />
      }
    >
      <Banner
        tone="red"
        icon="alert-outline"
        message={t('account.deleteWarning')}
        action={{ label: t('account.downloadFirst'), onPress: () => router.navigate('/records') }}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('account.typeNumber')}
        inputMode="tel"
        autoComplete="off"
      />
      {trouble === 'needsSignIn' ? (
        <Banner
          message={t('account.deleteNeedsSignIn')}
          action={{ label: t('auth.signIn'), onPress: sessions.askToSignIn }}
        />
      ) : (
        trouble && <Banner icon="cloud-off-outline" message={t('account.deleteFailed')} />
      )}
    </Screen>
  );
}
