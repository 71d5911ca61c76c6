import { listFormats } from './formats';

export const COLOR_SIDECAR_EXTENSIONS = ['inf', 'edr', 'col', 'rgb'] as const;

export type ColorSidecarExtension = (typeof COLOR_SIDECAR_EXTENSIONS)[number];

/** What browsers and mail clients append to a file of a type that they do not know. */
const APPENDED_SUFFIXES = ['bin', 'txt', 'download'];

export interface FileNameParts {
  baseName: string;
  /** Lower-case and without the dot; empty when the name has none. */
  extension: string;
}

/**
 * Splits a name at its extension. A suffix that was appended to a known extension is dropped:
 * `Rose (1).PES.bin` gives `Rose (1)` and `pes`. A sidecar that is named after its design's whole
 * name gets the design's base name: `Rose.dst.edr` gives `Rose` and `edr`.
 */
export function parseFileName(fileName: string): FileNameParts {
  const outerParts = splitAtLastDot(fileName.trim());
  const innerParts = splitAtLastDot(outerParts.baseName);
  if (!isKnownExtension(innerParts.extension)) return outerParts;
  if (APPENDED_SUFFIXES.includes(outerParts.extension)) return innerParts;
  return isColorSidecarExtension(outerParts.extension)
    ? { baseName: innerParts.baseName, extension: outerParts.extension }
    : outerParts;
}

export function isColorSidecarExtension(extension: string): extension is ColorSidecarExtension {
  return COLOR_SIDECAR_EXTENSIONS.some((candidate) => candidate === extension);
}

function splitAtLastDot(fileName: string): FileNameParts {
  const match = /^(.+)\.([a-z0-9+]+)(?: ?\(\d+\))?$/i.exec(fileName);
  return match
    ? { baseName: match[1], extension: match[2].toLowerCase() }
    : { baseName: fileName, extension: '' };
}

function isKnownExtension(extension: string): boolean {
  return (
    isColorSidecarExtension(extension) ||
    listFormats().some((format) => format.extensions.includes(extension))
  );
}
