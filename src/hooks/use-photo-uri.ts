import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/providers/contexts';

const RETRY_MS = 20_000;

/** A photo's address for `Image`: undefined while loading, null while it cannot be had. */
export function usePhotoUri(url: string): string | null | undefined {
  const { photos, account } = useSession();
  const { data, isError } = useQuery({
    queryKey: [account.id, 'photo', url],
    queryFn: () => photos.uriOf(url),
    refetchInterval: (query) => (query.state.data ? false : RETRY_MS),
  });
  return isError ? null : data;
}
