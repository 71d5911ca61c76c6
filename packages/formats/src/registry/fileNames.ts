import { listFormats } from './formats';

export const COLOR_SIDECAR_EXTENSIONS = ['inf', 'edr', 'col', 'rgb'] as const;

export interface FileNameParts {
  baseName: string;
  /** Lower-case and without the dot; empty when the name has none. */
  extension: string;
}

/**
 * Splits a name at its extension. A suffix that a browser or mail client appended to a known
 * extension is dropped: `Rose (1).PES.bin` gives `Rose (1)` and `pes`.
 */
export function splitFileName(fileName: string): FileNameParts {
  const outerParts = splitAtLastDot(fileName.trim());
  if (isKnownExtension(outerParts.extension)) return outerParts;
  const innerParts = splitAtLastDot(outerParts.baseName);
  return isKnownExtension(innerParts.extension) ? innerParts : outerParts;
}

function splitAtLastDot(fileName: string): FileNameParts {
  const match = /^(.+)\.([a-z0-9+]+)(?: ?\(\d+\))?$/i.exec(fileName);
  return match
    ? { baseName: match[1], extension: match[2].toLowerCase() }
    : { baseName: fileName, extension: '' };
}

function isKnownExtension(extension: string): boolean {
  return (
    COLOR_SIDECAR_EXTENSIONS.some((sidecarExtension) => sidecarExtension === extension) ||
    listFormats().some((format) => format.extensions.includes(extension))
  );
}
