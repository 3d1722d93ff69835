import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../devices';

function directoryOf(folder: string) {
  return new Directory(Paths.document, 'photos', folder);
}

function fileOf(folder: string, name: string) {
  return new File(directoryOf(folder), `${name}.jpg`);
}

export const photoFiles: PhotoFiles = {
  async write(folder, name, bytes) {
    const directory = directoryOf(folder);
    directory.create({ intermediates: true, idempotent: true });
    // Under another name until it is whole, so that a kill or a full disk leaves no half photo.
    const unfinished = new File(directory, 'unfinished');
    unfinished.create({ overwrite: true });
    unfinished.write(bytes);
    unfinished.moveSync(fileOf(folder, name), { overwrite: true });
  },

  async read(folder, name) {
    const file = fileOf(folder, name);
    return file.exists ? file.bytes() : null;
  },

  async uri(folder, name) {
    const file = fileOf(folder, name);
    return file.exists ? file.uri : null;
  },

  async removeFolder(folder) {
    const directory = directoryOf(folder);
    if (directory.exists) directory.delete();
  },
};
