import { useQuery } from '@tanstack/react-query';

import { Banner } from '@/components/feedback/Banner';
import { useSessions } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

interface ExpiredBannerProps {
  accountId: string;
}

/** Signing in again keeps this phone's records, unless the owner has deleted the account. */
export function ExpiredBanner({ accountId }: ExpiredBannerProps) {
  const { t } = useWording();
  const sessions = useSessions();
  const { data: wasDeleted } = useQuery({
    queryKey: ['wasDeleted', accountId],
    queryFn: () => sessions.wasDeleted(accountId),
    retry: true,
    gcTime: 0,
  });
  return (
    <Banner
      tone={wasDeleted ? 'red' : 'ink'}
      message={t(wasDeleted ? 'auth.accountDeleted' : 'auth.expired')}
      action={{ label: t('auth.continueOffline'), onPress: sessions.continueOffline }}
    />
  );
}
