import { readDsb } from '../reading/readers/barudan';
import { readBro } from '../reading/readers/bro';
import { hasDstLabel, readExy, readT01, readTap } from '../reading/readers/dst';
import { readStx } from '../reading/readers/exp';
import { readMit } from '../reading/readers/mit';
import { readStc } from '../reading/readers/stc';
import { readDat, readInb, readSst } from '../reading/readers/sunstar';
import { hasTbfHeader, readTbf } from '../reading/readers/tbf';
import { read100, read10o } from '../reading/readers/toyota';
import { readZhs } from '../reading/readers/zhs';
import { readDsz, readFxy, readGt, readNew, readZxy } from '../reading/readers/zsk';
import type { FormatEntry } from './formatEntry';
import { createSignatureTest } from './signatures';

/** Read-only formats of commercial machines. */
export const COMMERCIAL_FORMATS: readonly FormatEntry[] = [
  {
    id: 'tbf',
    label: 'Tajima TBF',
    extensions: ['tbf'],
    colorSupport: 'rgb',
    matchesSignature: hasTbfHeader,
    read: readTbf,
  },
  {
    id: 't01',
    label: 'Tajima T01',
    extensions: ['t01'],
    colorSupport: 'none',
    read: readT01,
  },
  {
    id: 'tap',
    label: 'Happy TAP',
    extensions: ['tap'],
    colorSupport: 'none',
    read: readTap,
  },
  {
    id: 'exy',
    label: 'Eltac EXY',
    extensions: ['exy'],
    colorSupport: 'none',
    read: readExy,
  },
  {
    id: 'stx',
    label: 'Data Stitch STX',
    extensions: ['stx'],
    colorSupport: 'none',
    matchesSignature: createSignatureTest('STX'),
    read: readStx,
  },
  {
    id: 'dsb',
    label: 'Barudan DSB',
    extensions: ['dsb'],
    colorSupport: 'none',
    matchesSignature: hasDstLabel,
    isSignatureOptional: true,
    read: readDsb,
  },
  {
    id: 'dat',
    label: 'Barudan or Sunstar DAT',
    extensions: ['dat'],
    colorSupport: 'none',
    read: readDat,
  },
  {
    id: 'dsz',
    label: 'ZSK DSZ',
    extensions: ['dsz'],
    colorSupport: 'none',
    // Only the extension tells GT from DSZ.
    matchesSignature: (bytes, extension) => hasDstLabel(bytes) && extension !== 'gt',
    isSignatureOptional: true,
    read: readDsz,
  },
  {
    id: 'zxy',
    label: 'ZSK ZXY',
    extensions: ['zxy', 'z01'],
    colorSupport: 'rgb',
    read: readZxy,
  },
  {
    id: 'fxy',
    label: 'Fortron FXY',
    extensions: ['fxy'],
    colorSupport: 'none',
    read: readFxy,
  },
  {
    id: 'gt',
    label: 'Gold Thread GT',
    extensions: ['gt'],
    colorSupport: 'none',
    read: readGt,
  },
  {
    id: '10o',
    label: 'Toyota 10O',
    extensions: ['10o'],
    colorSupport: 'none',
    read: read10o,
  },
  {
    id: '100',
    label: 'Toyota 100',
    extensions: ['100', '101'],
    colorSupport: 'none',
    read: read100,
  },
  {
    id: 'inb',
    label: 'Inbro INB',
    extensions: ['inb'],
    colorSupport: 'none',
    read: readInb,
  },
  {
    id: 'sst',
    label: 'Sunstar SST',
    extensions: ['sst'],
    colorSupport: 'none',
    read: readSst,
  },
  {
    id: 'bro',
    label: 'Bits & Volts BRO',
    extensions: ['bro'],
    colorSupport: 'none',
    read: readBro,
  },
  {
    id: 'mit',
    label: 'Mitsubishi MIT',
    extensions: ['mit'],
    colorSupport: 'none',
    read: readMit,
  },
  {
    id: 'new',
    label: 'Ameco NEW',
    extensions: ['new'],
    colorSupport: 'none',
    read: readNew,
  },
  {
    id: 'stc',
    label: 'Gunold STC',
    extensions: ['stc'],
    colorSupport: 'none',
    read: readStc,
  },
  {
    id: 'zhs',
    label: 'Zeng Hsing ZHS',
    extensions: ['zhs'],
    colorSupport: 'rgb',
    matchesSignature: createSignatureTest('HSING'),
    read: readZhs,
  },
];
