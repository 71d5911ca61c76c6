import type { ExportWarning } from '@tambour/formats';
import { formatExcess, type HoopFitResult } from '@tambour/hoops';
import { formatQuantity, type MetadataKey, type Units } from '@tambour/pattern';

import { DAMAGED_FILE_MESSAGE } from '../../designs/designText';
import { describeLimit, formatLimitLength } from './describeLimit';
import type { ExportPlan } from './exportPlan';

export interface ExportNotice {
  tone: 'error' | 'warning' | 'neutral' | 'success';
  title: string;
  description: string;
  /** The label of a format without this problem, offered as a button. */
  alternativeFormatLabel?: string;
}

interface NoticeContext {
  units: Units;
  isDamaged: boolean;
  hoopFitResult: HoopFitResult | null;
}

/** These losses do not change how the design sews, so they share one notice. */
const TEXT_WARNING_KINDS = ['threadNamesLost', 'metadataLost', 'metadataChanged'] as const;

type TextWarning = Extract<ExportWarning, { kind: (typeof TEXT_WARNING_KINDS)[number] }>;
type SewingWarning = Exclude<ExportWarning, TextWarning>;

/** Everything to tell the user before `plan` runs, most important first. */
export function listExportNotices(
  { kind, format, warnings }: Pick<ExportPlan, 'kind' | 'format' | 'warnings'>,
  { units, isDamaged, hoopFitResult }: NoticeContext,
): ExportNotice[] {
  const textWarnings = warnings.filter(isTextWarning);
  const notices: (ExportNotice | false)[] = [
    isDamaged && {
      tone: 'error',
      title: DAMAGED_FILE_MESSAGE,
      description: 'Only the stitches that could be read are exported, so part may be missing.',
    },
    hoopFitResult?.verdict === 'exceeds' && {
      tone: 'error',
      title: `Design exceeds hoop by ${formatExcess(hoopFitResult, units)}`,
      description: 'Your machine may refuse it, or ask for a larger hoop.',
    },
    ...warnings.map(
      (warning) => !isTextWarning(warning) && describeSewingWarning(warning, format.label, units),
    ),
    textWarnings.length > 0 && {
      tone: 'neutral',
      title: `Some text doesn't fit in ${format.label}`,
      description: textWarnings.map(describeTextWarning).join(' '),
    },
    kind === 'original' && {
      tone: 'success',
      title: 'Nothing to convert',
      description: `This design is already ${format.label}, so its file goes out unchanged.`,
    },
  ];
  return notices.filter((notice) => notice !== false);
}

export function isProblemNotice({ tone }: ExportNotice): boolean {
  return tone === 'error' || tone === 'warning';
}

function isTextWarning(warning: ExportWarning): warning is TextWarning {
  return TEXT_WARNING_KINDS.some((kind) => kind === warning.kind);
}

function describeSewingWarning(warning: SewingWarning, label: string, units: Units): ExportNotice {
  switch (warning.kind) {
    case 'limitExceeded':
      return {
        tone: 'error',
        title: `This design can't be saved as ${label}`,
        description: describeLimit(warning.limit, label, units),
      };
    case 'hoopCodeUnknown':
      return {
        ...createWarning(
          `Your machine may refuse a ${label} this large`,
          `Tambour knows no ${label} hoop over ${formatLimitLength(warning.maxSideMm, units)} a side. DST is safer.`,
        ),
        alternativeFormatLabel: 'DST',
      };
    case 'colorsLost':
      return createWarning(
        `${label} files don't store colors`,
        'Your machine will stop at each color change. Keep the worksheet for the order.',
      );
    case 'colorsSnapped':
      return createWarning(
        `${formatQuantity(warning.count, 'color')} will look different on your machine`,
        `${label} has a fixed set of colors, so the closest is used. The stitches don't change.`,
      );
    case 'colorsMerged':
      return createWarning(
        `${formatQuantity(warning.count, 'color change')} will look like the same thread`,
        'Your machine still stops there. Follow the worksheet to change the thread.',
      );
    case 'assumedColorsWritten':
      return createWarning(
        'Assumed colors go into the file',
        "They are guesses, because the original file doesn't give them. Set the real ones in Info.",
      );
    case 'needlesReused':
      return createWarning(
        `This design has more colors than ${warning.needleCount} needles`,
        'Some needle numbers are used again for another color. Check them on your machine.',
      );
    case 'stopsBecomeColorChanges':
      return createWarning(
        `${formatQuantity(warning.count, 'stop')} will show as a color change`,
        'Keep the same thread when your machine asks for the next one there.',
      );
    case 'machineFunctionsLost':
      return createWarning(
        `${formatQuantity(warning.count, 'appliqué step')} will show as an ordinary color`,
        'The stitches are kept. The worksheet says when to place and trim the fabric.',
      );
    case 'sequinsLost':
      return createWarning(
        `${formatQuantity(warning.count, 'sequin')} will be left out`,
        'The stitches around them are kept. To sew the sequins, send the original file.',
      );
    case 'stitchesSplit':
      return createWarning(
        `${formatQuantity(warning.count, 'long stitch', 'long stitches')} will be split into jumps`,
        `${label} allows up to ${formatLimitLength(warning.maxLengthMm, units)} a stitch. Your machine may trim the thread there.`,
      );
    case 'trimsAdded':
      return createWarning(
        `Your machine may add ${formatQuantity(warning.count, 'trim')}`,
        'Long moves take several jumps in a row, which many machines read as a trim.',
      );
  }
}

function createWarning(title: string, description: string): ExportNotice {
  return { tone: 'warning', title, description };
}

function describeTextWarning(warning: TextWarning): string {
  switch (warning.kind) {
    case 'threadNamesLost':
      return 'Thread names and numbers are left out.';
    case 'metadataLost':
      return `Not saved: ${formatMetadataKeys(warning.keys)}.`;
    case 'metadataChanged':
      return `Shortened or simplified: ${formatMetadataKeys(warning.keys)}.`;
  }
}

function formatMetadataKeys(keys: readonly MetadataKey[]): string {
  return keys.map((key) => (key === 'name' ? 'design name' : key)).join(', ');
}
