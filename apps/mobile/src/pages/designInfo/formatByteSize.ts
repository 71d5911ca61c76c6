import { formatQuantity } from '@tambour/pattern';

const BYTES_PER_KILOBYTE = 1000;

/** `812 bytes`, `42 KB` or `1.3 MB`, in decimal units, as the phone's file manager shows sizes. */
export function formatByteSize(byteSize: number): string {
  if (byteSize < BYTES_PER_KILOBYTE) return formatQuantity(byteSize, 'byte');
  const kilobytes = Math.round(byteSize / BYTES_PER_KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
