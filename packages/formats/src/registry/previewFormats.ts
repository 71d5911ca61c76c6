import { hasTag } from '../reading/byteCursor';
import { COMPOUND_FILE_SIGNATURE } from '../reading/readers/compoundFile';
import { readEmb } from '../reading/readers/emb';
import type { FormatEntry } from './formatEntry';

/** Editor formats with one container and protected stitches. Only the extension tells them apart. */
export const PREVIEW_FORMATS: readonly FormatEntry[] = [
  {
    id: 'emb',
    label: 'Wilcom EMB',
    extensions: ['emb'],
    colorSupport: 'rgb',
    matchesSignature: (bytes, extension) =>
      hasTag(bytes, COMPOUND_FILE_SIGNATURE) && extension !== 'art',
    isPreviewOnly: true,
    read: readEmb,
  },
  {
    id: 'art',
    label: 'Bernina ART',
    extensions: ['art'],
    colorSupport: 'rgb',
    matchesSignature: (bytes, extension) =>
      hasTag(bytes, COMPOUND_FILE_SIGNATURE) && extension === 'art',
    isPreviewOnly: true,
    read: readEmb,
  },
];
