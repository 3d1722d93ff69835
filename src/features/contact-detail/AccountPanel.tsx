import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Money } from '@/components/ui/Money';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ContactInBook } from '@/data/contacts/reads';
import { shownPayDate } from '@/data/dues/due';
import { canRemindBySms } from '@/documents/messages/reminder';
import { PayDateBadge } from '@/features/dues/PayDateBadge';
import { useReminder } from '@/features/messages/use-messages';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

interface PanelActionProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  disabled?: boolean;
}

function PanelAction({ icon, label, ...props }: PanelActionProps) {
  const isCramped = useIsCramped();
  return (
    <Touchable
      aria-label={label}
      className="min-h-12 shrink grow items-center justify-center px-1"
      {...props}
    >
      {!isCramped && <Icon name={icon} tone="onPanel" />}
      <Text strong={isCramped} size="small" tone="onPanel" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface AccountPanelProps {
  contact: ContactInBook;
  onOpen(sheet: 'statement' | 'date'): void;
}

/** How the account stands, over the three ways to chase it. */
export function AccountPanel({ contact, onOpen }: AccountPanelProps) {
  const { t } = useWording();
  const { sms } = useReminder();
  const terms = ledgerTerms(t, contact.bookKind);
  const isCramped = useIsCramped();
  const payDate = shownPayDate(contact);
  return (
    <Panel
      strip={
        <View className="-mx-3 -mb-1 flex-row">
          <PanelAction
            icon="message-text-outline"
            label={t(contact.bookKind === 'personal' ? 'messages.personalSms' : 'messages.sms')}
            disabled={!canRemindBySms(contact)}
            onPress={() => sms(contact.id)}
          />
          <PanelAction
            icon="file-document-outline"
            label={t('entries.statement')}
            onPress={() => onOpen('statement')}
          />
          <PanelAction
            icon="calendar-outline"
            label={t('dues.setDate')}
            onPress={() => onOpen('date')}
          />
        </View>
      }
    >
      <View testID="balance" className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text strong size={isCramped ? 'small' : 'heading'} tone="onPanel">
          {terms.direction(contact.balancePaisa)}
        </Text>
        <Money
          size={isCramped ? 'title' : 'hero'}
          tone="onPanel"
          paisa={Math.abs(contact.balancePaisa)}
        />
      </View>
      {payDate !== null && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          {!isCramped && (
            <Text size="small" tone="onPanel">
              {terms.label('payDate')}
            </Text>
          )}
          <PayDateBadge day={payDate} />
        </View>
      )}
    </Panel>
  );
}
