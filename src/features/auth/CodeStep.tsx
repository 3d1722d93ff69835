import { codeInput } from '@bakinama/core/input/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/features/shell/use-back-button';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { useSessions } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { secondsUntilResend, sendCode, type SentCode } from './send-code';
import { useSignInCall } from './use-sign-in-call';

const codeForm = z.object({ code: codeInput });

interface ResendButtonProps {
  sent: SentCode;
  onPress(): Promise<void>;
}

function ResendButton({ sent, onPress }: ResendButtonProps) {
  const { t } = useWording();
  const [resend, isSending] = useTask(onPress);
  const [seconds, setSeconds] = useState(() => secondsUntilResend(sent));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(secondsUntilResend(sent)), 1000);
    return () => clearInterval(timer);
  }, [sent]);
  const label = seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend');
  return (
    <Button
      variant="plain"
      label={label}
      disabled={seconds > 0}
      isBusy={isSending}
      onPress={resend}
    />
  );
}

interface CodeStepProps {
  sent: SentCode;
  onResent(sent: SentCode): void;
  onChangeNumber(): void;
}

export function CodeStep({ sent, onResent, onChangeNumber }: CodeStepProps) {
  const { t, format, locale } = useWording();
  const sessions = useSessions();
  const { call, problem } = useSignInCall();
  const form = useForm({ resolver: zodResolver(codeForm), defaultValues: { code: '' } });
  const { phone } = sent;
  useBackButton(true, onChangeNumber);

  const [submit, isChecking] = useSubmit(form, async ({ code }) => {
    if ((await call(sessions.signIn({ phone, code }, locale))) === null) return 'stay';
  });

  async function resend() {
    const again = await call(sendCode(sessions, phone));
    if (again) onResent(again);
  }

  return (
    <Screen
      title={t('auth.codeTitle')}
      hasBack={false}
      footer={
        <Button label={t('auth.signIn')} isBusy={isChecking} onPress={submit} className="flex-1" />
      }
    >
      <Text tone="muted">{t('auth.codeSentTo', { phone: format.phone(phone) })}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      {problem ? <Banner tone="red" icon="alert-circle-outline" message={problem} /> : null}
      <ResendButton key={sent.resendAt} sent={sent} onPress={resend} />
      <Button variant="plain" label={t('auth.changeNumber')} onPress={onChangeNumber} />
    </Screen>
  );
}
