import type { FormatReader } from '../reading/readerResult';
import type { FormatWriter } from '../writing/formatWriter';

// prettier-ignore
export type FormatId =
  | 'dst' | 'pes' | 'pec' | 'jef' | 'exp' | 'vp3' | 'xxx' | 'u01'
  | 'phb' | 'phc' | 'jef+' | 'jpx' | 'sew' | 'hus' | 'vip' | 'shv' | 'vp4' | 'csd' | 'emd'
  | 'pcs' | 'pcm' | 'ksm' | 'max' | 'spx' | 'emb' | 'art'
  | 'tap' | 't01' | 'exy' | 'tbf' | 'stx' | 'dsb' | 'dat' | 'dsz' | 'fxy' | 'gt' | 'zxy'
  | '10o' | '100' | 'inb' | 'sst' | 'bro' | 'mit' | 'new' | 'stc' | 'zhs';

/** `palette`: indexes into the machine's fixed colors. `rgb`: exact colors. */
export type ColorSupport = 'none' | 'palette' | 'rgb';

export interface FormatEntry {
  id: FormatId;
  /** For users, such as "Brother PES". */
  label: string;
  /** Lower-case, without the dot. The first is the customary one. */
  extensions: readonly string[];
  colorSupport: ColorSupport;
  /** Recognizes the format under any file name. Without it, only `extensions` selects the format. */
  matchesSignature?: (bytes: Uint8Array, extension: string) => boolean;
  /** True when `extensions` also selects a file that lacks the signature. */
  isSignatureOptional?: boolean;
  /** True when the stitches cannot be read, and the file opens as a preview. */
  isPreviewOnly?: boolean;
  read: FormatReader;
  writer?: FormatWriter;
}
