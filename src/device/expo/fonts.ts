import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { Asset } from 'expo-asset';

import type { Fonts } from '../devices';

export async function loadFonts(readBase64: (uri: string) => Promise<string>): Promise<Fonts> {
  async function load(font: number) {
    const asset = await Asset.fromModule(font).downloadAsync();
    return readBase64(asset.localUri ?? asset.uri);
  }
  const [regular, bold] = await Promise.all([
    load(NotoSansBengali_400Regular),
    load(NotoSansBengali_700Bold),
  ]);
  return { regular, bold };
}
