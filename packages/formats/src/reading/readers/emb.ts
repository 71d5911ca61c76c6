import { convertRgbToHex, UNITS_PER_MM, type PatternThread } from '@tambour/pattern';

import { assignAssumedColors } from '../../palettes/assumedColors';
import { ByteCursor, readUint32At } from '../byteCursor';
import { cleanLabel, createMetadata, decodeLabel, decodeText } from '../headerText';
import { MAX_BLOCK_COUNT } from '../limits';
import type { ReaderResult } from '../readerResult';
import { createFileThread, decodeHex } from '../threadEntries';
import { openCompoundFile } from './compoundFile';
import { extractEmbImage } from './embImage';
import { openPropertySet, type PropertySet } from './propertySet';

const DesignProperty = { stitchCount: 6, height: 16, width: 17, threads: 18, threadText: 34 };
const SummaryProperty = { title: 2, author: 4, keywords: 5, comments: 6 };

/** Lengths are in 1/180 mm. */
const STEPS_PER_UNIT = 18;
const THREAD_RECORD_LENGTH = 796;

interface PreviewBlock {
  thread: PatternThread;
  stitchCount: number | null;
}

/** Reads the properties and the picture of an EMB or ART file. Its stitches are encrypted. */
export function readEmb(bytes: Uint8Array): ReaderResult {
  const readStream = openCompoundFile(bytes);
  const designStream = readStream('\x05WilcomDesignInformationDDD');
  if (!designStream) return null;
  const design = openPropertySet(designStream);
  const widthMm = getLengthMm(design, DesignProperty.width);
  const heightMm = getLengthMm(design, DesignProperty.height);
  const stitchCount = design.getNumber(DesignProperty.stitchCount);
  if (widthMm === null || heightMm === null || stitchCount === null) return null;
  if (!Number.isInteger(stitchCount) || stitchCount < 0) return null;
  // An empty design declares one stitch.
  if (stitchCount <= 1 && widthMm === 0 && heightMm === 0) return { outcome: 'empty' };

  const blocks = readThreadRecords(design) ??
    readThreadText(design) ?? [{ thread: assignAssumedColors(['unknown'])[0], stitchCount: null }];
  const summary = openPropertySet(readStream('\x05SummaryInformation') ?? new Uint8Array());
  return {
    outcome: 'previewOnly',
    preview: {
      widthMm,
      heightMm,
      stitchCount,
      threads: blocks.map((block) => block.thread),
      threadStitchCounts: blocks.map((block) => block.stitchCount),
      metadata: createMetadata({
        name: summary.getText(SummaryProperty.title),
        author: summary.getText(SummaryProperty.author),
        keywords: summary.getText(SummaryProperty.keywords),
        comments: summary.getText(SummaryProperty.comments),
      }),
      imageBytes:
        extractEmbImage(readStream('TRUEVIEW_ICON')) ?? extractEmbImage(readStream('DESIGN_ICON')),
    },
  };
}

function getLengthMm(design: PropertySet, propertyId: number): number | null {
  const steps = design.getNumber(propertyId) ?? NaN;
  return steps >= 0 ? Math.round(steps / STEPS_PER_UNIT) / UNITS_PER_MM : null;
}

function readThreadRecords(design: PropertySet): PreviewBlock[] | null {
  const table = design.getBytes(DesignProperty.threads) ?? new Uint8Array();
  const blockCount = table.length / THREAD_RECORD_LENGTH;
  if (!Number.isInteger(blockCount) || blockCount < 1 || blockCount > MAX_BLOCK_COUNT) return null;
  const cursor = new ByteCursor(table);
  return cursor.readList(blockCount, () => {
    const stitchCount = readUint32At(cursor.readBytes(20), 8);
    const [name, brand, code] = cursor.readList(3, () => decodeLabel(cursor.readBytes(256)));
    cursor.skip(4);
    const hex = decodeHex(cursor.readBytes(4));
    return { thread: createFileThread(hex, { brand, code, name }), stitchCount };
  });
}

/** Hatch repeats the thread list as tab-separated lines, with red in the color's low byte. */
function readThreadText(design: PropertySet): PreviewBlock[] | null {
  const text = decodeText(design.getBytes(DesignProperty.threadText) ?? new Uint8Array());
  const blocks = text
    .split('\n', MAX_BLOCK_COUNT)
    .map((line) => line.split('\t', 10).map(cleanLabel))
    .filter((fields) => fields.length === 10)
    .map(([, , , count, , code, name, brand, , colorField]) => {
      const color = Number(colorField);
      const hex = convertRgbToHex([color & 0xff, (color >> 8) & 0xff, (color >> 16) & 0xff]);
      const stitchCount = /^\d+$/.test(count ?? '') ? Number(count) : null;
      return { thread: createFileThread(hex, { brand, code, name }), stitchCount };
    });
  return blocks.length > 0 ? blocks : null;
}
