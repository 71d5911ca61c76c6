import { MAX_ARCHIVE_BYTE_SIZE } from '@tambour/formats';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { IncomingFile } from '../types/services';
import { deleteIfPresent } from './deviceFileStore';

const INCOMING_DIRECTORY = 'incoming';
/** Where expo-document-picker puts its copies, under the cache directory. */
const PICKER_DIRECTORY = 'DocumentPicker';
/** Where iOS puts a file before it reports the URL, under the document directory. */
const INBOX_DIRECTORY = 'Inbox';
const INBOX_CLEANUP_DELAY_MS = 30_000;
const UNREADABLE_FILE_NAME = 'Shared file';

/** Takes a file from another app into the cache. Never rejects: `readBytes` reports a failure. */
export async function receiveFile(uri: string): Promise<IncomingFile> {
  try {
    const source = new File(uri);
    // The import refuses a file of this size without reading it.
    const file = source.size > MAX_ARCHIVE_BYTE_SIZE ? source : await storeInCache(source);
    return { name: file.name, byteSize: file.size, readBytes: async () => file.bytes() };
  } catch (error) {
    return { name: UNREADABLE_FILE_NAME, byteSize: 0, readBytes: () => Promise.reject(error) };
  }
}

/** A content URI does not hold the file's name, but a copy into an empty directory gets it. */
async function storeInCache(source: File): Promise<File> {
  const directory = new Directory(Paths.cache, INCOMING_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  // iOS hands over a copy that the app must remove; an Android file belongs to the sender.
  await (Platform.OS === 'ios' ? source.move(directory) : source.copy(directory));
  return new File(directory.list()[0].uri);
}

/** Deletes what earlier launches received or picked. Call it once, before the first subscription. */
export function deleteStaleCopies(): void {
  runCleanup(() => {
    deleteIfPresent(new Directory(Paths.cache, INCOMING_DIRECTORY));
    deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY));
    const inbox = new Directory(Paths.document, INBOX_DIRECTORY);
    const inboxEntries = inbox.exists ? inbox.list() : [];
    // One of these may have launched the app. Its delivery moves it out before the timeout.
    setTimeout(
      () => runCleanup(() => inboxEntries.forEach(deleteIfPresent)),
      INBOX_CLEANUP_DELAY_MS,
    );
  });
}

function runCleanup(cleanup: () => void): void {
  try {
    cleanup();
  } catch (error) {
    console.warn('Failed to delete stale copies; the next start repeats it.', error);
  }
}
