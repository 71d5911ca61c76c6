import type { FormatId } from '../registry/formatEntry';
import { listFormats } from '../registry/formats';
import type { FormatWriter } from './formatWriter';
import type { WriteOptions } from './writeOptions';

/** One row of the Export list. PES has two, which differ in `options`. */
export interface ExportFormat {
  formatId: FormatId;
  /** To be merged into the options of `writeDesign` and `listExportWarnings`. */
  options: Pick<WriteOptions, 'pesVersion'>;
  /** Unique, such as "DST" or "PES 6". */
  label: string;
  machineLabel: string;
  /** Lower-case, without the dot. */
  extension: string;
  storesExactColors: boolean;
  storesThreadNames: boolean;
}

export function listExportFormats(): ExportFormat[] {
  return listFormats().flatMap(({ id, extensions, writer }) => {
    if (!writer) return [];
    const variants: ExportFormat['options'][] = writer.version6 ? [{}, { pesVersion: 6 }] : [{}];
    return variants.map((options) => {
      const { machineLabel, colorStorage, threadTextField } = getWriter(id, options);
      return {
        formatId: id,
        options,
        label: id.toUpperCase() + (options.pesVersion ? ` ${options.pesVersion}` : ''),
        machineLabel,
        extension: extensions[0],
        storesExactColors: colorStorage.kind === 'rgb',
        storesThreadNames: threadTextField !== null,
      };
    });
  });
}

export function isWritableFormatId(formatId: string): formatId is FormatId {
  return findWriter(formatId) !== undefined;
}

export function getWriter(formatId: FormatId, { pesVersion }: WriteOptions): FormatWriter {
  const writer = findWriter(formatId);
  if (!writer) throw new RangeError(`formatId "${formatId}" has no writer.`);
  return pesVersion === 6 && writer.version6 ? writer.version6 : writer;
}

function findWriter(formatId: string): FormatWriter | undefined {
  return listFormats().find(({ id }) => id === formatId)?.writer;
}
