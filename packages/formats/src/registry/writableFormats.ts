import { readU01 } from '../reading/readers/barudan';
import { hasDstLabel, readDst } from '../reading/readers/dst';
import { readExp } from '../reading/readers/exp';
import { hasJefHeader, readJef } from '../reading/readers/janome';
import { readPec } from '../reading/readers/pec';
import { readPes } from '../reading/readers/pes';
import { readVp3 } from '../reading/readers/vp3';
import { readXxx } from '../reading/readers/xxx';
import { DST_WRITER } from '../writing/writers/dstWriter';
import { EXP_WRITER } from '../writing/writers/expWriter';
import { JEF_WRITER } from '../writing/writers/jefWriter';
import { PEC_WRITER } from '../writing/writers/pecWriter';
import { PES_WRITER } from '../writing/writers/pesWriter';
import { U01_WRITER } from '../writing/writers/u01Writer';
import { VP3_WRITER } from '../writing/writers/vp3Writer';
import { XXX_WRITER } from '../writing/writers/xxxWriter';
import type { FormatEntry } from './formatEntry';
import { createSignatureTest } from './signatures';

/** Barudan numbers its files u00 to u99. */
const BARUDAN_EXTENSIONS = Array.from(
  { length: 100 },
  (_, index) => `u${String((index + 1) % 100).padStart(2, '0')}`,
);

/** In the order of the Export list. */
export const WRITABLE_FORMATS: readonly FormatEntry[] = [
  {
    id: 'pes',
    label: 'Brother PES',
    extensions: ['pes'],
    colorSupport: 'rgb',
    matchesSignature: createSignatureTest('#PES'),
    read: readPes,
    writer: PES_WRITER,
  },
  {
    id: 'jef',
    label: 'Janome JEF',
    extensions: ['jef', 'ptn'],
    colorSupport: 'palette',
    matchesSignature: hasJefHeader,
    read: readJef,
    writer: JEF_WRITER,
  },
  {
    id: 'dst',
    label: 'Tajima DST',
    extensions: ['dst'],
    colorSupport: 'none',
    matchesSignature: hasDstLabel,
    isSignatureOptional: true,
    read: readDst,
    writer: DST_WRITER,
  },
  {
    id: 'exp',
    label: 'Melco EXP',
    extensions: ['exp'],
    colorSupport: 'none',
    read: readExp,
    writer: EXP_WRITER,
  },
  {
    id: 'vp3',
    label: 'Husqvarna Viking VP3',
    extensions: ['vp3'],
    colorSupport: 'rgb',
    matchesSignature: createSignatureTest('%vsm%'),
    read: readVp3,
    writer: VP3_WRITER,
  },
  {
    id: 'xxx',
    label: 'Singer XXX',
    extensions: ['xxx'],
    colorSupport: 'rgb',
    read: readXxx,
    writer: XXX_WRITER,
  },
  {
    id: 'pec',
    label: 'Brother PEC',
    extensions: ['pec'],
    colorSupport: 'palette',
    matchesSignature: createSignatureTest('#PEC'),
    read: readPec,
    writer: PEC_WRITER,
  },
  {
    id: 'u01',
    label: 'Barudan U01',
    extensions: BARUDAN_EXTENSIONS,
    colorSupport: 'none',
    read: readU01,
    writer: U01_WRITER,
  },
];
