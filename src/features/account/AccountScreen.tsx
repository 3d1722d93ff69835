import { router } from 'expo-router';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { SignOutButton } from './SignOutButton';

export function AccountScreen() {
  const { t, format } = useWording();
  const { account } = useSession();
  return (
    <Screen title={t('account.title')}>
      <Card holdsRows>
        <Row
          icon="cellphone"
          title={format.phone(account.phone)}
          subtitle={t('account.signedInAs')}
        />
      </Card>
      <SignOutButton variant="secondary" />
      <Button
        variant="plainRed"
        icon="delete-outline"
        label={t('account.delete')}
        onPress={() => router.navigate('/settings/delete-account')}
      />
    </Screen>
  );
}
