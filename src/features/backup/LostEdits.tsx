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
import { dismissLostEdits, lostEditTopics, readLostEdits, type LostEdit } from '@/sync/lost-edits';

import { fieldLabel, fieldValue } from './describe-field';
import { SubjectRow } from './SubjectRow';
import { useMomentName } from './use-moment-name';

function LostField({ edit, field }: { edit: LostEdit; field: string }) {
  const wording = useWording();
  const lost = fieldValue(wording, field, edit.lost[field]);
  const kept = fieldValue(wording, field, edit.kept[field]);
  return (
    <View className="pb-2">
      <Text strong size="small">
        {fieldLabel(wording, field)}
      </Text>
      {lost !== null && (
        <Text size="small" tone="muted">
          {wording.t('backup.lostValue', { value: lost })}
        </Text>
      )}
      {kept !== null && <Text size="small">{wording.t('backup.keptValue', { value: kept })}</Text>}
    </View>
  );
}

/** Edits from this phone that another phone's later edit replaced, with both values. */
export function LostEdits() {
  const { t } = useWording();
  const { store } = useSession();
  const momentName = useMomentName();
  const lostEdits = useRead({ key: ['lostEdits'], topics: lostEditTopics }, readLostEdits);
  const [dismiss] = useTask((id: string) => dismissLostEdits(store, [id]));

  function renderEdit(edit: LostEdit) {
    return (
      <Card key={edit.id} holdsRows>
        <SubjectRow subject={edit.subject} subtitle={momentName(edit.editedAt)} />
        {Object.keys(edit.lost).map((field) => (
          <LostField key={field} edit={edit} field={field} />
        ))}
        <Button variant="plain" label={t('backup.dismiss')} onPress={() => dismiss(edit.id)} />
      </Card>
    );
  }

  return (
    <>
      <SectionTitle>{t('backup.lostTitle')}</SectionTitle>
      <Loaded query={lostEdits}>{(edits) => edits.map(renderEdit)}</Loaded>
    </>
  );
}
