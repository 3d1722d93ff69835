import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { Camera } from '../devices';
import { hasCode } from './has-code';
import { shrinkPhoto } from './shrink-photo';

const sources = {
  camera: { ask: ImagePicker.requestCameraPermissionsAsync, open: ImagePicker.launchCameraAsync },
  gallery: {
    ask: ImagePicker.requestMediaLibraryPermissionsAsync,
    open: ImagePicker.launchImageLibraryAsync,
  },
};

async function takePhoto({ assets }: ImagePicker.ImagePickerResult): Promise<Uint8Array | null> {
  const uri = assets?.[0]?.uri;
  if (!uri) return null;
  const photo = await shrinkPhoto(uri);
  // The picker leaves a full-size copy in the cache.
  new File(uri).delete();
  return photo;
}

export const camera: Camera = {
  async pick(source) {
    const { ask, open } = sources[source];
    if (!(await ask()).granted) return { status: 'denied' };
    try {
      const value = await takePhoto(await open({ mediaTypes: 'images' }));
      return value ? { status: 'picked', value } : { status: 'cancelled' };
    } catch (error) {
      // Before Android 10, the camera asks for storage too as it opens.
      if (hasCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
      throw error;
    }
  },

  async recover() {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending && 'assets' in pending ? takePhoto(pending) : null;
  },
};
