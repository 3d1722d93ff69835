import type { BookKind, EntryValues } from '@bakinama/core/records';
import { zip } from 'es-toolkit/array';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { EntryEdit } from '@/data/schema/ledger';
import { useDayName } from '@/hooks/use-day-name';
import { useWording } from '@/providers/WordingProvider';

import { entryText } from './phrases';
import { SlipButton } from './SlipButton';

const looks = {
  edit: { title: 'entries.changed', icon: 'pencil-outline' },
  delete: { title: 'entries.deleted', icon: 'trash-can-outline' },
  restore: { title: 'entries.restored', icon: 'restore' },
} as const;

interface EditRowProps {
  edit: EntryEdit;
  bookKind: BookKind;
}

function EditRow({ edit, bookKind }: EditRowProps) {
  const wording = useWording();
  const { t, format } = wording;
  const dayName = useDayName();
  const { before, after } = edit;

  function describe(values: EntryValues) {
    return [
      entryText(wording, bookKind, values),
      format.day(values.day),
      values.note ?? t('entries.noNote'),
    ];
  }
  const changes = zip(describe(before), describe(after)).filter(([was, is]) => was !== is);

  return (
    <Row
      icon={looks[edit.kind].icon}
      title={t(looks[edit.kind].title)}
      subtitle={`${dayName(edit.day)} · ${format.time(edit.date)}`}
    >
      {changes.map(([was, is], index) => (
        <View key={index} className="pt-1">
          <Text size="small" tone="muted">{`${t('entries.before')}: ${was}`}</Text>
          <Text size="small">{`${t('entries.after')}: ${is}`}</Text>
        </View>
      ))}
      {(before.photoUrl ?? null) !== (after.photoUrl ?? null) && (
        <View className="gap-1 pt-1">
          <Text size="small">
            {t(before.photoUrl ? 'entries.earlierSlip' : 'entries.slipAdded')}
          </Text>
          {before.photoUrl ? (
            <SlipButton url={before.photoUrl} label={t('entries.earlierSlip')} />
          ) : null}
        </View>
      )}
    </Row>
  );
}

interface EntryHistoryProps {
  history: EntryEdit[];
  bookKind: BookKind;
}

export function EntryHistory({ history, bookKind }: EntryHistoryProps) {
  const { t } = useWording();
  if (history.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('entries.history')}</SectionTitle>
      <Card holdsRows>
        {history.map((edit) => (
          <EditRow key={edit.id} edit={edit} bookKind={bookKind} />
        ))}
      </Card>
    </>
  );
}
