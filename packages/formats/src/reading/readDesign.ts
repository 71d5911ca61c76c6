import { parseFileName } from '../registry/fileNames';
import type { FormatEntry, FormatId } from '../registry/formatEntry';
import { listFormats } from '../registry/formats';
import { isColorSidecarName } from '../sidecars/readColorSidecar';
import { parseOrNull } from './byteCursor';
import { DesignReadError } from './designReadError';
import { hasForeignSignature } from './foreignFiles';
import { MAX_FILE_BYTE_SIZE, MAX_SIDE_MM } from './limits';
import type { PreviewResult, StitchResult } from './readerResult';
import { summarizeDesign } from './summarizeDesign';

export type DesignReadResult = (StitchResult | PreviewResult) & { formatId: FormatId };

/**
 * Detects the format by signature, then by the extension of `fileName`, and reads the design.
 * @throws DesignReadError when the file is refused.
 */
export function readDesign(bytes: Uint8Array, fileName: string): DesignReadResult {
  if (bytes.length > MAX_FILE_BYTE_SIZE) {
    throw new DesignReadError(
      'fileTooLarge',
      `bytes.length is ${bytes.length}; the limit is ${MAX_FILE_BYTE_SIZE}.`,
    );
  }
  for (const { id, read } of listCandidateFormats(bytes, parseFileName(fileName).extension)) {
    const result = parseOrNull(() => read(bytes));
    if (result === null) continue;
    if (result.outcome === 'empty') {
      throw new DesignReadError('empty', `The ${id} file has no stitches.`);
    }
    const { widthMm, heightMm } = summarizeDesign(result).size;
    if (Math.max(widthMm, heightMm) > MAX_SIDE_MM) {
      throw new DesignReadError(
        'dimensionsTooLarge',
        `The size is ${widthMm} × ${heightMm} mm; the limit per side is ${MAX_SIDE_MM}.`,
      );
    }
    return { ...result, formatId: id };
  }
  throw isColorSidecarName(fileName)
    ? new DesignReadError('colorSidecar', `${fileName} is a color list without stitches.`)
    : new DesignReadError('unsupported', `${fileName} matches no supported format.`);
}

/** The formats to try, in order. Several share the `LA:` signature; their readers tell them apart. */
function listCandidateFormats(bytes: Uint8Array, extension: string): FormatEntry[] {
  if (hasForeignSignature(bytes)) return [];
  const formats = listFormats();
  const signatureMatches = formats.filter((format) => format.matchesSignature?.(bytes, extension));
  const extensionMatches = formats.filter(
    (format) =>
      format.extensions.includes(extension) &&
      (!format.matchesSignature || format.isSignatureOptional),
  );
  return [...new Set([...signatureMatches, ...extensionMatches])];
}
