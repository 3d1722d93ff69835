import { Image } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Sheet } from '@/components/feedback/Sheet';
import { Spinner } from '@/components/feedback/Spinner';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { useWording } from '@/providers/WordingProvider';

interface PhotoViewerProps {
  url: string;
  title: string;
  onClose(): void;
}

export function PhotoViewer({ url, title, onClose }: PhotoViewerProps) {
  const { t } = useWording();
  const uri = usePhotoUri(url);
  return (
    <Sheet title={title} onClose={onClose} scrolls={false}>
      {uri === undefined && <Spinner />}
      {uri === null && (
        <Notice
          icon="image-off-outline"
          title={t('contacts.photoMissing')}
          message={t('contacts.photoComing')}
        />
      )}
      {uri ? (
        <Image source={{ uri }} aria-label={title} resizeMode="contain" className="w-full flex-1" />
      ) : null}
    </Sheet>
  );
}
