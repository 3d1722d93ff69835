import * as ImagePicker from 'expo-image-picker';

import { camera } from '@/device/expo/camera';
import { photoFiles } from '@/device/expo/photo-files';

import { File, files } from './memory-files';

const mockSaved = [];

jest.mock('expo-file-system', () => jest.requireActual('./memory-files'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      const { files } = jest.requireActual('./memory-files');
      const { width, height, bytes } = files.get(uri);
      let resize;
      async function saveAsync({ compress }) {
        mockSaved.push({ resize, compress });
        files.set('file:///cache/saved.jpg', new Uint8Array(bytes * compress));
        return { uri: 'file:///cache/saved.jpg' };
      }
      return {
        resize: (side) => (resize = side),
        renderAsync: async () => ({ width, height, saveAsync, release() {} }),
        release() {},
      };
    },
  },
}));

function picked(width, height, bytes = 100_000) {
  files.set('file:///cache/picked.jpg', { width, height, bytes });
  return { canceled: false, assets: [{ uri: 'file:///cache/picked.jpg', width: 0, height: 0 }] };
}

beforeEach(() => {
  files.clear();
  mockSaved.length = 0;
});

test.each([
  [4000, 3000, { width: 1024 }],
  [900, 4000, { height: 1024 }],
  [1024, 600, undefined],
])('a %i×%i photo is resized by %j, and leaves nothing in the cache', async (w, h, resize) => {
  ImagePicker.launchCameraAsync.mockResolvedValueOnce(picked(w, h));
  expect((await camera.pick('camera')).status).toBe('picked');
  expect(mockSaved).toEqual([{ resize, compress: 0.7 }]);
  expect(files.size).toBe(0);
});

test('a busy photo loses quality until it is about 120 KB', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(picked(4000, 3000, 220_000));
  expect((await camera.pick('gallery')).value).toHaveLength(110_000);
});

test('cancelling and either way of refusing are answers, not errors', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await camera.pick('camera')).toEqual({ status: 'cancelled' });

  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await camera.pick('gallery')).toEqual({ status: 'denied' });

  const refusal = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(refusal);
  expect(await camera.pick('camera')).toEqual({ status: 'denied' });
});

test('the photo that was being taken when Android destroyed the app is recovered', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(picked(4000, 3000));
  expect(await camera.recover()).toHaveLength(70_000);
  expect(await camera.recover()).toBeNull();
});

test('photos live in documents, one folder an account', async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  for (const folder of ['a', 'a', 'b']) await photoFiles.write(folder, 'f00d', bytes);
  await photoFiles.removeFolder('a');
  await photoFiles.removeFolder('a');

  expect(await photoFiles.read('a', 'f00d')).toBeNull();
  expect(await photoFiles.uri('a', 'f00d')).toBeNull();
  expect(await photoFiles.read('b', 'f00d')).toEqual(bytes);
  expect(await photoFiles.uri('b', 'f00d')).toBe('file:///documents/photos/b/f00d.jpg');
});

test('a write that fails leaves no half photo', async () => {
  const { write } = File.prototype;
  const fullDisk = jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.subarray(0, 1));
    if (bytes.length > 1) throw new Error('No space left');
  });
  await expect(photoFiles.write('a', 'f00d', Uint8Array.of(1, 2))).rejects.toThrow('No space');
  fullDisk.mockRestore();
  expect(await photoFiles.read('a', 'f00d')).toBeNull();
});
