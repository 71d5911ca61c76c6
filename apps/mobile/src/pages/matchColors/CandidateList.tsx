import { getThreadKey, isWeakMatch, type ThreadList, type ThreadMatch } from '@tambour/threads';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChartThreadRow } from '../../components/ChartThreadRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatChartName, formatChartThreadName, formatDeltaE } from '../../designs/chartText';
import { getThreadHex } from '../../designs/threadDisplay';
import { listCandidates } from '../../designs/threadMatching';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import type { DesignThread } from '../../types/design';

interface CandidateListProps {
  thread: DesignThread;
  lists: readonly ThreadList[];
  onSelect: (match: ThreadMatch) => void;
}

/** Tiles when the candidates share a chart. Otherwise rows, which have room for the chart's name. */
export function CandidateList({ thread, lists, onSelect }: CandidateListProps): ReactElement {
  const styles = useStyles();
  const candidates = listCandidates(thread, lists);
  const selectedKey = thread.match && getThreadKey(thread.match.thread);
  const chartNames = new Set(candidates.map((candidate) => formatChartName(candidate.thread)));
  if (thread.match) chartNames.add(formatChartName(thread.match.thread));
  const hasOneChart = chartNames.size === 1;

  return (
    <View
      role="radiogroup"
      aria-label={`Closest threads for step ${thread.index + 1}`}
      style={hasOneChart ? styles.tiles : styles.rows}
    >
      {candidates.map((candidate) => {
        const key = getThreadKey(candidate.thread);
        const selection = { isChecked: key === selectedKey, onPress: () => onSelect(candidate) };
        return hasOneChart ? (
          <CandidateTile key={key} hex={getThreadHex(thread)} match={candidate} {...selection} />
        ) : (
          <ChartThreadRow
            key={key}
            kind="radio"
            thread={candidate.thread}
            subtitle={describeCandidate(candidate)}
            {...selection}
          />
        );
      })}
    </View>
  );
}

interface CandidateTileProps {
  /** The design's color, shown touching the candidate's. */
  hex: string;
  match: ThreadMatch;
  isChecked: boolean;
  onPress: () => void;
}

function CandidateTile({ hex, match, isChecked, onPress }: CandidateTileProps): ReactElement {
  const styles = useStyles();
  const isWeak = isWeakMatch(match.deltaE);
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      aria-label={`${formatChartThreadName(match.thread)}, ${describeCandidate(match)}`}
      onPress={onPress}
      style={[styles.tile, isChecked && styles.checkedTile]}
    >
      <View style={styles.comparison}>
        <View style={[styles.half, { backgroundColor: hex }]} />
        <View style={[styles.half, { backgroundColor: match.thread.hex }]} />
      </View>
      <Text variant="captionStrong" isCentered>
        {match.thread.code}
      </Text>
      <Text variant="tag" color={isWeak ? 'warning' : 'textMuted'} isCentered>
        {formatDeltaE(match.deltaE)}
        {isWeak && '\nWeak'}
      </Text>
    </Touchable>
  );
}

function describeCandidate({ thread, deltaE }: ThreadMatch): string {
  const description = `${formatChartName(thread)} · ${formatDeltaE(deltaE)}`;
  return isWeakMatch(deltaE) ? `${description} · Weak` : description;
}

const useStyles = createThemedStyles((colors) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  rows: {
    overflow: 'hidden',
    marginHorizontal: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  tile: {
    minWidth: '18%',
    flexGrow: 1,
    gap: 2,
    paddingBottom: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  checkedTile: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  comparison: {
    height: 42,
    flexDirection: 'row',
    overflow: 'hidden',
    margin: 3,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: colors.border,
  },
  half: { flex: 1 },
}));
