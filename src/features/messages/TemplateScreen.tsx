import { shiftDay } from '@bakinama/core/days';
import { MAX_NOTE_LENGTH } from '@bakinama/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { goBack } from '@/components/layout/go-back';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { updateSettings } from '@/data/settings';
import { reminderText } from '@/documents/messages/reminder';
import {
  placeholders,
  templateProblem,
  tidyTemplate,
  type Placeholder,
} from '@/documents/messages/template';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { useSession, useSettings, useToday, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import { MessagePreview } from './MessagePreview';

const SAMPLE_PAISA = 1250_00;
const AT_END = { start: Infinity, end: Infinity };

const templateForm = z.object({
  template: z
    .string()
    .refine((typed) => !templateProblem(typed))
    .transform(tidyTemplate),
});

function Previews({ smsTemplate }: { smsTemplate: string }) {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const sample = {
    bookKind: 'ledger',
    shopName: useWorkspace().shop.name,
    name: t('messages.sampleName'),
    balancePaisa: SAMPLE_PAISA,
  } as const;
  const textFor = (nextPayDate: string | null) =>
    reminderText(wording, { ...sample, nextPayDate }, { today, smsTemplate });
  const dated = textFor(shiftDay(today, 7));
  const undated = textFor(null);
  return (
    <>
      <MessagePreview title={t('messages.preview')} text={dated} />
      {undated !== dated && <MessagePreview title={t('messages.undatedPreview')} text={undated} />}
      <Text size="small" tone="muted">
        {t('messages.partsHint')}
      </Text>
    </>
  );
}

export function TemplateScreen() {
  const { t } = useWording();
  const { store } = useSession();
  const builtIn: string = t('messages.reminder');
  const form = useForm({
    resolver: zodResolver(templateForm),
    defaultValues: { template: useSettings().smsTemplate ?? builtIn },
  });
  const {
    field: { ref, value: typed, onChange },
  } = useController({ control: form.control, name: 'template' });
  const problem = templateProblem(typed);
  const selection = useRef(AT_END);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const [save] = useSubmit(form, async ({ template }) => {
    // The built-in wording is not stored, so that it follows the language.
    await updateSettings(store, { smsTemplate: template === builtIn ? null : template });
    allowLeaving();
    showToast({ kind: 'success', message: t('common.saved') });
    goBack();
  });

  function insert(placeholder: Placeholder) {
    const { start, end } = selection.current;
    const head = `${typed.slice(0, start)}{${placeholder}}`;
    onChange(head + typed.slice(end));
    selection.current = { start: head.length, end: head.length };
  }

  function reset() {
    onChange(builtIn);
    selection.current = AT_END;
  }

  return (
    <Screen
      title={t('messages.templateTitle')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('messages.reset')}
            disabled={typed === builtIn}
            onPress={reset}
            className="flex-1"
          />
          <Button label={t('common.save')} onPress={save} className="flex-1" />
        </>
      }
    >
      <Field label={t('messages.template')}>
        <Input
          ref={ref}
          multiline
          label={t('messages.template')}
          value={typed}
          isInvalid={problem !== null}
          onChangeText={onChange}
          onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        />
        {problem && (
          <Text role="alert" size="small" tone="red">
            {t(`messages.${problem.kind}`, {
              placeholder: problem.placeholder ?? '',
              limit: MAX_NOTE_LENGTH,
            })}
          </Text>
        )}
        <View
          role="group"
          aria-label={t('messages.insertHint')}
          className="flex-row flex-wrap gap-x-2"
        >
          {placeholders.map((name) => (
            <Chip key={name} label={t(`messages.${name}`)} onPress={() => insert(name)} />
          ))}
        </View>
      </Field>
      {!problem && <Previews smsTemplate={tidyTemplate(typed)} />}
    </Screen>
  );
}
