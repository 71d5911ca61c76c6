import { Directory, File, Paths } from 'expo-file-system';

import { DESIGN_MIME_TYPE } from '../storage/outgoingFiles';
import type { OutputDirectory } from '../types/services';
import { deleteIfPresent } from './deviceFileStore';

/** The iOS and the Android code of the rejection that reports a canceled picker. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
/** Android's provider for USB drives, SD cards and internal storage. Its ids are `volume:path`. */
const STORAGE_PROVIDER_URI = 'content://com.android.externalstorage.documents/';

/** On iOS, the picker itself starts the security-scoped access, which lasts until the app exits. */
export async function pickDirectory(): Promise<OutputDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    const hasPathUris = ['file:', STORAGE_PROVIDER_URI].some((prefix) =>
      directory.uri.startsWith(prefix),
    );
    return hasPathUris ? openPathDirectory(directory) : openOpaqueDirectory(directory);
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: string }).code ?? '')) return null;
    throw error;
  }
}

/** A directory whose entries' URIs end in their names. */
function openPathDirectory(directory: Directory): OutputDirectory {
  return {
    listFileNames: () => directory.list().map(getEntryName),
    writeFile: async (fileName, bytes) => {
      const existingEntry = directory.list().find((entry) => getEntryName(entry) === fileName);
      if (existingEntry instanceof Directory) throw new Error(`${fileName} is a directory.`);
      // Android cannot rename a document, and writing to one does not truncate it. So the old file
      // is deleted first, and restored from memory when the new one cannot be written.
      const previousBytes = await existingEntry?.bytes();
      existingEntry?.delete();
      try {
        await writeNewFile(directory, fileName, bytes);
      } catch (error) {
        if (previousBytes) await writeNewFile(directory, fileName, previousBytes);
        throw error;
      }
    },
  };
}

/** A directory of an Android provider with opaque document ids, such as a cloud drive. */
function openOpaqueDirectory(directory: Directory): OutputDirectory {
  // Only `info` has the display names. It also measures the whole tree, which is too slow for a drive.
  const listFileNames = (): string[] => directory.info().files ?? [];
  return {
    listFileNames,
    writeFile: async (fileName, bytes) => {
      if (!listFileNames().includes(fileName)) return writeNewFile(directory, fileName, bytes);
      // Only `copy` can find the document to replace by its display name.
      const stagedFile = new File(Paths.cache, fileName);
      try {
        await stagedFile.write(bytes);
        await stagedFile.copy(directory, { overwrite: true });
      } finally {
        deleteIfPresent(stagedFile);
      }
    },
  };
}

/** At the root of an Android volume, `name` is the whole document id: `1A2B-3C4D:rose.dst`. */
function getEntryName({ uri, name }: File | Directory): string {
  return uri.startsWith(STORAGE_PROVIDER_URI) ? name.slice(name.indexOf(':') + 1) : name;
}

async function writeNewFile(
  directory: Directory,
  fileName: string,
  bytes: Uint8Array,
): Promise<void> {
  const file = directory.createFile(fileName, DESIGN_MIME_TYPE);
  try {
    await file.write(bytes);
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}
