import { hasTag } from '../reading/byteCursor';

/** Creates a `matchesSignature` test for files that start with one of `tags`. */
export function createSignatureTest(...tags: string[]): (bytes: Uint8Array) => boolean {
  return (bytes) => tags.some((tag) => hasTag(bytes, tag));
}
