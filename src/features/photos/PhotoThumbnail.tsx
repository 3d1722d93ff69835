import { Image, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { usePhotoUri } from '@/hooks/use-photo-uri';

export const photoShapes = {
  small: 'h-12 w-12 rounded-small',
  large: 'h-32 w-32 rounded-control',
  portrait: 'h-20 w-20 rounded-full',
};

interface PhotoThumbnailProps {
  /** Null shows a camera, as the place for a photo. */
  url: string | null;
  shape?: keyof typeof photoShapes;
}

function Picture({ url }: { url: string }) {
  const uri = usePhotoUri(url);
  if (!uri) return <Icon name="image-outline" tone="muted" />;
  return <Image source={{ uri }} className="h-full w-full" />;
}

/** Decoration only: the control around it carries the label. */
export function PhotoThumbnail({ url, shape = 'small' }: PhotoThumbnailProps) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-sand ${photoShapes[shape]}`}
    >
      {url ? (
        <Picture url={url} />
      ) : (
        <Icon name="camera-plus-outline" tone="link" size={shape === 'small' ? 24 : 32} />
      )}
    </View>
  );
}
