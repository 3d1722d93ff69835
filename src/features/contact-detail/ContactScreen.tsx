import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { standingOf } from '@/data/contacts/conditions';
import type { ContactInBook } from '@/data/contacts/reads';
import { useContact } from '@/features/contacts/queries';
import { useContactReturn } from '@/features/contacts/use-contact-removal';
import { StatementSheet } from '@/features/documents/StatementSheet';
import { ContactDateSheet } from '@/features/dues/ContactDateSheet';
import { TotalsSheet } from '@/features/entries/TotalsSheet';
import { PhotoViewer } from '@/features/photos/PhotoViewer';
import { RecordScreen } from '@/features/shell/RecordScreen';
import { useBackButton } from '@/features/shell/use-back-button';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { useWording } from '@/providers/WordingProvider';

import { AccountPanel } from './AccountPanel';
import { ContactMenu } from './ContactMenu';
import { DeletedEntriesSheet } from './DeletedEntriesSheet';
import { EntryList } from './EntryList';
import { EntrySearch } from './EntrySearch';
import { MainButtons } from './MainButtons';

type SheetName = 'menu' | 'photo' | 'statement' | 'date' | 'totals' | 'deleted';

interface ContactProps {
  contact: ContactInBook;
}

function StandingBanner({ contact }: ContactProps) {
  const { t } = useWording();
  const wayBack = useContactReturn(contact);
  if (!wayBack) return null;
  const isArchived = standingOf(contact) === 'archived';
  return (
    <Banner
      isCompact
      message={t(isArchived ? 'entries.accountArchived' : 'entries.accountDeleted')}
      action={{ label: wayBack.title, onPress: wayBack.onPress }}
    />
  );
}

function ContactDetail({ contact }: ContactProps) {
  const { t, format } = useWording();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const { id, name, phone, photoUrl, bookKind } = contact;
  const isCramped = useIsCramped();
  const close = () => setSheet(null);
  const avatar = <Avatar name={name} photoUrl={photoUrl} />;
  useBackButton(isSearching, () => setIsSearching(false));

  return (
    <Screen
      title={name}
      subtitle={phone ? format.phone(phone) : t('entries.noPhone')}
      leading={
        photoUrl ? (
          <Touchable
            aria-label={t('contacts.viewPhoto')}
            onPress={() => setSheet('photo')}
            className="-m-1 p-1"
          >
            {avatar}
          </Touchable>
        ) : (
          !isCramped && avatar
        )
      }
      actions={
        <>
          <IconButton
            icon={isSearching ? 'magnify-close' : 'magnify'}
            label={t(isSearching ? 'entries.closeSearch' : 'entries.search')}
            onPress={() => setIsSearching(!isSearching)}
          />
          <IconButton
            icon="dots-vertical"
            label={t('common.moreActions')}
            onPress={() => setSheet('menu')}
          />
        </>
      }
      scrolls={false}
      toastTakesRoom
      footer={!isSearching && <MainButtons contact={contact} />}
    >
      {isSearching ? (
        <EntrySearch contact={contact} />
      ) : (
        <>
          <View className="gap-2 px-5 pb-2">
            <StandingBanner contact={contact} />
            <AccountPanel contact={contact} onOpen={setSheet} />
          </View>
          <EntryList contact={contact} />
        </>
      )}
      {sheet === 'menu' && <ContactMenu contact={contact} onOpen={setSheet} onClose={close} />}
      {sheet === 'photo' && photoUrl !== null && (
        <PhotoViewer url={photoUrl} title={name} onClose={close} />
      )}
      {sheet === 'statement' && <StatementSheet contactId={id} onClose={close} />}
      {sheet === 'date' && <ContactDateSheet contact={contact} onClose={close} />}
      {sheet === 'totals' && (
        <TotalsSheet scope={{ contactId: id }} bookKind={bookKind} onClose={close} />
      )}
      {sheet === 'deleted' && <DeletedEntriesSheet contact={contact} onClose={close} />}
    </Screen>
  );
}

export function ContactScreen() {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('entries.account')} query={useContact(id)}>
      {(contact) => <ContactDetail key={id} contact={contact} />}
    </RecordScreen>
  );
}
