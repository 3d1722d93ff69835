import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

import type { Cryptography } from '../devices';

export const crypto: Cryptography = {
  // `getRandomBytes` stops at 1024 bytes, and can fall back to Math.random in a debug build.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),

  async sha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
