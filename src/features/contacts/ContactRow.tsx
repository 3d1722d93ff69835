import type { BookKind } from '@bakinama/core/records';
import { router } from 'expo-router';
import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Balance } from '@/components/ui/Balance';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { standingOf } from '@/data/contacts/conditions';
import type { ContactSummary } from '@/data/contacts/list';
import { useDayName } from '@/hooks/use-day-name';
import { useWording } from '@/providers/WordingProvider';

interface ContactRowProps extends PropsWithChildren {
  contact: ContactSummary;
  bookKind: BookKind;
  /** Among namesakes, the number shows beside the address, in place of the last entry's day. */
  isFound?: boolean;
  isRuled?: boolean;
  /** Left out, a tap opens the contact. */
  onPress?(): void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  bookKind,
  isFound,
  isRuled = true,
  onPress = () => router.navigate(`/contacts/${contact.id}`),
  children,
}: ContactRowProps) {
  const { t, format } = useWording();
  const dayName = useDayName();
  const { name, address, phone, lastEntryDay } = contact;
  const about = [contact.role === 'supplier' && t('contacts.supplier'), address].filter(Boolean);
  const shownPhone = isFound || !address ? phone : null;

  return (
    <Row
      testID="contact-row"
      title={name}
      leading={<Avatar name={name} photoUrl={contact.photoUrl} />}
      trailing={<Balance paisa={contact.balancePaisa} bookKind={bookKind} />}
      isRuled={isRuled}
      onPress={onPress}
    >
      {/* An address may be cut to keep the row short. A number never is. */}
      <View className={`flex-row items-center gap-x-2 ${shownPhone || isFound ? 'flex-wrap' : ''}`}>
        {about.length > 0 && (
          <Text size="small" tone="muted" numberOfLines={1} className="shrink">
            {about.join(' · ')}
          </Text>
        )}
        {shownPhone ? (
          <Text size="small" tone="muted">
            {format.phone(shownPhone)}
          </Text>
        ) : null}
        {lastEntryDay && !(isFound && phone) ? (
          <View className="flex-row items-center gap-0.5">
            <Icon name="history" tone="muted" size={14} />
            <Text size="small" tone="muted">
              {dayName(lastEntryDay)}
            </Text>
          </View>
        ) : null}
      </View>
      {isFound && standingOf(contact) === 'archived' && <Badge label={t('common.archived')} />}
      {children}
    </Row>
  );
});
