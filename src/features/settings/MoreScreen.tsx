import { router } from 'expo-router';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { Row, type RowProps } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { pendingLabel } from '@/features/backup/pending-label';
import { useTimeName } from '@/features/reminders/use-time-name';
import { TabScreen } from '@/features/shell/TabScreen';
import { useSession, useSettings, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { LocaleChoices } from './LocaleChoices';

function LinkRow({ to, ...row }: RowProps & { to: string }) {
  return <Row mark="chevron-right" onPress={() => router.navigate(to)} {...row} />;
}

function BackupRow() {
  const { t } = useWording();
  const subtitle = useStore(useSession().sync.status, (status) => pendingLabel(t, status));
  return (
    <LinkRow to="/backup" icon="cloud-outline" title={t('backup.title')} subtitle={subtitle} />
  );
}

export function MoreScreen() {
  const { t, format } = useWording();
  const { account } = useSession();
  const { shop, shops, isPersonalOnly } = useWorkspace();
  const time = useTimeName()(useSettings().reminderTime);
  const hasNoShop = isPersonalOnly && shops.length === 1;

  return (
    <TabScreen title={t('common.tabMore')}>
      <Card holdsRows>
        {hasNoShop ? (
          <LinkRow
            to={`/shops/${shop.id}`}
            icon="account-edit-outline"
            title={t('shops.yourName')}
            subtitle={shop.name}
          />
        ) : (
          <LinkRow
            to="/shops"
            icon="storefront-outline"
            title={t('shops.title')}
            subtitle={shop.name}
          />
        )}
        <LinkRow to="/books" icon="notebook-multiple" title={t('books.title')} />
        <BackupRow />
        <LinkRow to="/records" icon="file-download-outline" title={t('more.download')} />
      </Card>

      <SectionTitle>{t('more.languageAndDigits')}</SectionTitle>
      <LocaleChoices />

      <SectionTitle>{t('more.settings')}</SectionTitle>
      <Card holdsRows>
        <LinkRow
          to="/settings/reminders"
          icon="bell-outline"
          title={t('more.reminderTime')}
          subtitle={t('reminders.around', { time })}
        />
        {!isPersonalOnly && (
          <>
            <LinkRow
              to="/settings/sms-template"
              icon="message-text-outline"
              title={t('messages.templateTitle')}
            />
            <LinkRow to="/settings/printer" icon="printer-pos" title={t('printer.title')} />
          </>
        )}
        {hasNoShop && (
          <LinkRow to="/shops/new" icon="storefront-outline" title={t('shops.addFirst')} />
        )}
        <LinkRow
          to="/settings/account"
          icon="account-circle-outline"
          title={t('account.title')}
          subtitle={format.phone(account.phone)}
        />
      </Card>
    </TabScreen>
  );
}
