import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** iOS appends the MIME type's preferred extension to the file name, and machines ignore `rose.dst.bin`. */
export function shareFile(uri: string, mimeType: string): Promise<void> {
  return shareAsync(uri, Platform.OS === 'android' ? { mimeType } : {});
}
