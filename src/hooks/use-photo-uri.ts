import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/providers/contexts';

/** A photo's address for `Image`: undefined while loading, null while it cannot be had. */
export function usePhotoUri(url: string): string | null | undefined {
  const { photos, key: sessionKey } = useSession();
  const { data, isError } = useQuery({
    queryKey: [sessionKey, 'photo', url],
    queryFn: () => photos.uriOf(url),
    meta: { topics: ['Photo'] },
  });
  return isError ? null : data;
}
