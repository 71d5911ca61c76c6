import {
  formatLength,
  formatQuantity,
  LONG_STITCH_MM,
  MAX_STITCH_MARKER_COUNT,
  SHORT_STITCH_MM,
  type Point,
  type StitchAnalysis,
  type Units,
} from '@tambour/pattern';

export interface StitchFinding {
  count: number;
  /** `3 dense spots`, or `No dense spots`. */
  title: string;
  advice: string;
  points: readonly Point[];
}

export function listStitchFindings(analysis: StitchAnalysis, units: Units): StitchFinding[] {
  const longLength = `${formatLength(LONG_STITCH_MM, units)} ${units}`;
  const shortLength = `${formatLength(SHORT_STITCH_MM, units)} ${units}`;
  return [
    {
      count: analysis.highDensityRegionCount,
      title: formatFindingTitle(analysis.highDensityRegionCount, 'dense spot', 'dense spots'),
      advice: 'Many stitches land close together. A fresh needle and a slower speed help here.',
      points: analysis.highDensityRegions,
    },
    {
      count: analysis.longStitchCount,
      title: formatFindingTitle(analysis.longStitchCount, 'long stitch', 'long stitches'),
      advice: `Stitches over ${longLength} can snag on things that are worn or washed.`,
      points: analysis.longStitches,
    },
    {
      count: analysis.shortStitchCount,
      title: formatFindingTitle(analysis.shortStitchCount, 'tiny stitch', 'tiny stitches'),
      advice: `Rows of stitches under ${shortLength} can fray the thread. Slow down for these.`,
      points: analysis.shortStitches,
    },
  ];
}

/** The text of the Viewer's banner while a finding is marked. */
export function formatMarkerLabel({ title, points }: StitchFinding): string {
  return points.length < MAX_STITCH_MARKER_COUNT
    ? `${title} marked`
    : `${title}, marked in the first ${MAX_STITCH_MARKER_COUNT} places`;
}

function formatFindingTitle(count: number, singular: string, plural: string): string {
  return count === 0 ? `No ${plural}` : formatQuantity(count, singular, plural);
}
