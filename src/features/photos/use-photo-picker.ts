import { useEffect, useEffectEvent } from 'react';

import { useTask } from '@/hooks/use-task';
import { useDevices, useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import { useInterruption } from './interrupted-form';

export interface PhotoPicking {
  onChange(url: string | null): void;
  /** Stores the form's draft, because Android may end the app while the camera is open. */
  keepDraft(): Promise<unknown>;
}

/** Returns the function that gets a photo for a form. A photo that outlived the app comes too. */
export function usePhotoPicker({ onChange, keepDraft }: PhotoPicking) {
  const { t } = useWording();
  const { camera, system } = useDevices();
  const { photos } = useSession();
  const { wasReopened, whileAway } = useInterruption();

  const [recover] = useTask(async () => {
    const bytes = wasReopened && (await camera.recover());
    if (bytes) onChange(await photos.keep(bytes));
  });
  const onOpen = useEffectEvent(recover);
  useEffect(() => void onOpen(), []);

  const [pick] = useTask(async (source: 'camera' | 'gallery') => {
    await keepDraft();
    const picked = await whileAway(() => camera.pick(source));
    if (picked.status === 'picked') onChange(await photos.keep(picked.value));
    if (picked.status === 'denied') {
      showToast({
        kind: 'failure',
        message: t(`contacts.${source}Denied`),
        detail: t('contacts.photoOptional'),
        actions: [{ label: t('common.openSettings'), onPress: () => system.openSettings() }],
      });
    }
  });
  return pick;
}
