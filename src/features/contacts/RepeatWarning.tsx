import type { BookKind } from '@bakinama/core/records';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { ContactSummary } from '@/data/contacts/list';
import type { Candidate } from '@/data/contacts/repeats';
import { useWording } from '@/providers/WordingProvider';

import { ContactRow } from './ContactRow';
import { useRepeats } from './queries';

const SHOWN_AT_FIRST = 2;

export interface RepeatWarningProps extends Candidate {
  bookKind: BookKind;
  onChoose(contact: ContactSummary): void;
}

/** Offers the contacts that already have a name or number. It never stands in the way of saving. */
export function RepeatWarning({ bookKind, onChoose, ...candidate }: RepeatWarningProps) {
  const { t } = useWording();
  const { data: repeats = [] } = useRepeats(candidate);
  const [showsAll, setShowsAll] = useState(false);
  if (repeats.length === 0) return null;

  const shown = showsAll ? repeats : repeats.slice(0, SHOWN_AT_FIRST);
  return (
    <View className="overflow-hidden rounded-control border border-sand bg-card">
      <View role="alert" className="bg-sand px-3 py-2">
        <Text strong size="small">
          {t(candidate.field === 'name' ? 'contacts.sameName' : 'contacts.samePhone')}
        </Text>
        <Text size="small">{t('contacts.repeatHint')}</Text>
      </View>
      <View className="px-3">
        {shown.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            bookKind={bookKind}
            isFound
            isRuled={contact !== repeats.at(-1)}
            onPress={() => onChoose(contact)}
          />
        ))}
        {shown.length < repeats.length && (
          <Button variant="plain" label={t('contacts.showAll')} onPress={() => setShowsAll(true)} />
        )}
      </View>
    </View>
  );
}
