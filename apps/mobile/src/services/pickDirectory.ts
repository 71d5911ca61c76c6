import { Directory } from 'expo-file-system';

import type { OutputDirectory } from '../types/services';

export async function pickDirectory(): Promise<OutputDirectory | null> {
  const directory = await Directory.pickDirectoryAsync();
  return {
    listFileNames: () => directory.list().map((entry) => entry.name),
    writeFile: (fileName, bytes) => directory.createFile(fileName, null).write(bytes),
  };
}
