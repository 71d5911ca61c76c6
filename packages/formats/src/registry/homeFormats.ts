import { CSD_SIGNATURE, readCsd } from '../reading/readers/csd';
import { readEmd } from '../reading/readers/emd';
import { readHus, readVip } from '../reading/readers/hus';
import { hasJefPlusHeader, readJef, readJpx, readSew } from '../reading/readers/janome';
import { readKsm } from '../reading/readers/ksm';
import { readPcm, readPcs } from '../reading/readers/pcs';
import { readPhb, readPhc } from '../reading/readers/pec';
import { readMax, readSpx } from '../reading/readers/pfaffPoints';
import { readShv } from '../reading/readers/shv';
import { readVp4 } from '../reading/readers/vp4';
import type { FormatEntry } from './formatEntry';
import { createSignatureTest } from './signatures';

/** Read-only formats of home machines. */
export const HOME_FORMATS: readonly FormatEntry[] = [
  {
    id: 'phb',
    label: 'Brother PHB',
    extensions: ['phb'],
    colorSupport: 'palette',
    matchesSignature: createSignatureTest('#PHB'),
    read: readPhb,
  },
  {
    id: 'phc',
    label: 'Brother PHC',
    extensions: ['phc'],
    colorSupport: 'palette',
    matchesSignature: createSignatureTest('#PHC'),
    read: readPhc,
  },
  {
    id: 'jef+',
    label: 'Janome JEF+',
    extensions: ['jef+'],
    colorSupport: 'palette',
    matchesSignature: hasJefPlusHeader,
    read: readJef,
  },
  {
    id: 'jpx',
    label: 'Janome JPX',
    extensions: ['jpx'],
    colorSupport: 'none',
    read: readJpx,
  },
  {
    id: 'sew',
    label: 'Janome SEW',
    extensions: ['sew'],
    colorSupport: 'palette',
    read: readSew,
  },
  {
    id: 'emd',
    label: 'Elna EMD',
    extensions: ['emd'],
    colorSupport: 'none',
    matchesSignature: createSignatureTest('JEMD0'),
    read: readEmd,
  },
  {
    id: 'hus',
    label: 'Husqvarna Viking HUS',
    extensions: ['hus'],
    colorSupport: 'palette',
    matchesSignature: createSignatureTest('\x5D\xFC\xC8\0', '\x5B\xAF\xC8\0'),
    read: readHus,
  },
  {
    id: 'vip',
    label: 'Husqvarna Viking VIP',
    extensions: ['vip'],
    colorSupport: 'rgb',
    matchesSignature: createSignatureTest('\x5D\xFC\x90\x01'),
    read: readVip,
  },
  {
    id: 'shv',
    label: 'Husqvarna Viking SHV',
    extensions: ['shv'],
    colorSupport: 'palette',
    read: readShv,
  },
  {
    id: 'vp4',
    label: 'Husqvarna Viking VP4',
    extensions: ['vp4'],
    colorSupport: 'rgb',
    matchesSignature: createSignatureTest('%Vp4%'),
    read: readVp4,
  },
  {
    id: 'csd',
    label: 'Singer CSD',
    extensions: ['csd'],
    colorSupport: 'rgb',
    matchesSignature: createSignatureTest(CSD_SIGNATURE),
    isSignatureOptional: true,
    read: readCsd,
  },
  {
    id: 'pcs',
    label: 'Pfaff PCS',
    extensions: ['pcs', 'pcd', 'pcq'],
    colorSupport: 'rgb',
    read: readPcs,
  },
  {
    id: 'pcm',
    label: 'Pfaff PCM',
    extensions: ['pcm'],
    colorSupport: 'palette',
    read: readPcm,
  },
  {
    id: 'ksm',
    label: 'Pfaff KSM',
    extensions: ['ksm'],
    colorSupport: 'none',
    read: readKsm,
  },
  {
    id: 'max',
    label: 'Pfaff MAX',
    extensions: ['max'],
    colorSupport: 'none',
    matchesSignature: createSignatureTest('VCSM'),
    read: readMax,
  },
  {
    id: 'spx',
    label: 'Pfaff SPX',
    extensions: ['spx'],
    colorSupport: 'none',
    matchesSignature: createSignatureTest('%spx%'),
    read: readSpx,
  },
];
