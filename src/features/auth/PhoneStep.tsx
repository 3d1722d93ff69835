import { mobileInput } from '@bakinama/core/input/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { z } from 'zod';

import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { LocaleChoices } from '@/features/settings/LocaleChoices';
import { useSubmit } from '@/hooks/use-submit';
import { useSessions } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { ExpiredBanner } from './ExpiredBanner';
import { secondsUntilResend, sendCode, type SentCode } from './send-code';
import { useSignInCall } from './use-sign-in-call';

const phoneForm = z.object({ phone: mobileInput });

interface PhoneStepProps {
  lastSent: SentCode | null;
  onSent(sent: SentCode): void;
}

export function PhoneStep({ lastSent, onSent }: PhoneStepProps) {
  const { t, format } = useWording();
  const sessions = useSessions();
  const expiredAccount = useStore(sessions.state, ({ session }) => session?.account);
  const { call, problem } = useSignInCall();
  const form = useForm({
    resolver: zodResolver(phoneForm),
    defaultValues: { phone: format.phone((lastSent ?? expiredAccount)?.phone ?? '') },
  });

  const [submit, isSending] = useSubmit(form, async ({ phone }) => {
    const isOnItsWay = lastSent?.phone === phone && secondsUntilResend(lastSent) > 0;
    const sent = isOnItsWay ? lastSent : await call(sendCode(sessions, phone));
    return sent ? onSent(sent) : 'stay';
  });

  return (
    <Screen
      title={t('auth.title')}
      hasBack={false}
      footer={
        <Button label={t('auth.sendCode')} isBusy={isSending} onPress={submit} className="flex-1" />
      }
    >
      {expiredAccount ? (
        <ExpiredBanner accountId={expiredAccount.id} />
      ) : (
        <Panel
          strip={
            <Text size="small" tone="onPanel">
              {t('auth.promise')}
            </Text>
          }
        >
          <Text strong size="hero" tone="onPanel" className="pt-2">
            {t('common.appName')}
          </Text>
          <Text tone="onPanel" className="pb-2">
            {t('auth.tagline')}
          </Text>
        </Panel>
      )}
      <TextField
        control={form.control}
        name="phone"
        label={t('common.phone')}
        hint={t('auth.phoneHint')}
        placeholder={format.digits('01XXX-XXXXXX')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => submit()}
      />
      {problem ? <Banner tone="red" icon="alert-circle-outline" message={problem} /> : null}
      <LocaleChoices />
    </Screen>
  );
}
