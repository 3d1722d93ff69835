import type { PhotoFiles } from '@/device/devices';

import { failIfDiskFull } from './storage';

/** By photo name, which is a hash of the content, so an address never goes stale. */
const addresses = new Map<string, string>();

function cacheName(folder: string) {
  return `photos/${folder}`;
}

function find(folder: string, name: string) {
  return caches.match(`/${name}`, { cacheName: cacheName(folder) });
}

export const photoFiles: PhotoFiles = {
  async write(folder, name, bytes) {
    failIfDiskFull();
    const cache = await caches.open(cacheName(folder));
    const photo = new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
    await cache.put(`/${name}`, new Response(photo));
  },

  async read(folder, name) {
    const photo = await find(folder, name);
    return photo ? new Uint8Array(await photo.arrayBuffer()) : null;
  },

  async uri(folder, name) {
    const photo = await find(folder, name);
    if (!photo) return null;
    const address = addresses.get(name) ?? URL.createObjectURL(await photo.blob());
    addresses.set(name, address);
    return address;
  },

  removeFolder: async (folder) => void (await caches.delete(cacheName(folder))),
};
