import { initialOf } from '@bakinama/core/initial';
import { Image, View } from 'react-native';

import { usePhotoUri } from '@/hooks/use-photo-uri';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  isLarge?: boolean;
}

function Portrait({ url }: { url: string }) {
  const uri = usePhotoUri(url);
  return uri ? <Image source={{ uri }} className="absolute h-full w-full" /> : null;
}

/** A contact's photo, over the first letter of the name. */
export function Avatar({ name, photoUrl, isLarge }: AvatarProps) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full bg-sand ${isLarge ? 'h-20 w-20' : 'h-10 w-10'}`}
    >
      <Text strong size={isLarge ? 'hero' : 'body'} maxFontSizeMultiplier={1}>
        {initialOf(name)}
      </Text>
      {photoUrl ? <Portrait url={photoUrl} /> : null}
    </View>
  );
}
