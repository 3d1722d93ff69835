import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/use-read';
import { useTask } from '@/hooks/use-task';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { ask } from '@/stores/feedback';
import { readRefusedActions, refusalTopics, type RefusedAction } from '@/sync/refusals';
import { discardAction, resendAction } from '@/sync/resolve';

import { fieldLabel } from './describe-field';
import { formOf, SubjectRow } from './SubjectRow';

function RefusedCard({ action }: { action: RefusedAction }) {
  const wording = useWording();
  const { t } = wording;
  const { store } = useSession();
  const { id, subject, change, reason, field, waiting, dependent } = action;

  const [resend] = useTask(() => resendAction(store, id));
  const [discard] = useTask(async () => {
    const message = compact([
      t('backup.discardMessage'),
      dependent > 0 && t('backup.discardDependents', { count: dependent }),
    ]).join(' ');
    const question = {
      title: t('backup.discardTitle'),
      message,
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (await ask(question)) await discardAction(store, id);
  });

  return (
    <Card holdsRows>
      <SubjectRow
        subject={subject}
        subtitle={t(`backup.${change}`, { what: t(`backup.${subject.table}`) })}
      />
      <Text size="small" tone="red">
        {reason === 'invalid' && field
          ? t('backup.invalidField', { field: fieldLabel(wording, field) })
          : t(`backup.${reason}`)}
      </Text>
      <Text size="small" tone="muted">
        {compact([
          t('backup.stillCounts'),
          waiting > 0 && t('backup.waiting', { count: waiting }),
        ]).join(' ')}
      </Text>
      <View className="flex-row flex-wrap gap-2 pt-3">
        <Button
          variant="secondary"
          label={t('backup.correct')}
          onPress={() => router.navigate(formOf(subject))}
          className="grow"
        />
        <Button label={t('backup.resend')} onPress={resend} className="grow" />
      </View>
      <Button variant="plainRed" label={t('common.discard')} onPress={discard} />
    </Card>
  );
}

export function RefusedActions() {
  const { t } = useWording();
  const refused = useRead({ key: ['refusedActions'], topics: refusalTopics }, readRefusedActions);
  return (
    <>
      <SectionTitle>{t('backup.refusedTitle')}</SectionTitle>
      <Loaded query={refused}>
        {(actions) => actions.map((action) => <RefusedCard key={action.id} action={action} />)}
      </Loaded>
    </>
  );
}
