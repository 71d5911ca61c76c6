import { Directory, File } from 'expo-file-system';

import type { FileStore } from '../types/services';

export function createDeviceFileStore(root: Directory): FileStore {
  const getFile = (path: string): File => new File(root, path);
  return {
    hasFile: (path) => getFile(path).exists,
    listFileNames: (directoryPath) => {
      const directory = new Directory(root, directoryPath);
      // `list()` parses two URLs per entry in JavaScript, which takes seconds for a large Library.
      return directory.exists ? (directory.info().files ?? []) : [];
    },
    readFile: async (path) => getFile(path).bytes(),
    writeFile: async (path, bytes) => {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      await file.write(bytes);
    },
    deleteFile: (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: (directoryPath) => deleteIfPresent(new Directory(root, directoryPath)),
    getUri: (path) => getFile(path).uri,
  };
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
