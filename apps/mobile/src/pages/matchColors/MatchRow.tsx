import type { ThreadList, ThreadMatch } from '@tambour/threads';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { StepSwatches } from '../../components/StepSwatches';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatChartName, formatDeltaE } from '../../designs/chartText';
import {
  formatThreadName,
  getSpoolThread,
  listMatchWarnings,
  MACHINE_FUNCTION_NOTE,
} from '../../designs/threadDisplay';
import { isMachineFunction } from '../../designs/threadEdits';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import type { DesignThread } from '../../types/design';
import { CandidateList } from './CandidateList';

interface MatchRowProps {
  thread: DesignThread;
  lists: readonly ThreadList[];
  isExpanded: boolean;
  onToggle: () => void;
  onSelectMatch: (match: ThreadMatch) => void;
}

/** A thread beside its match. It expands to the nearest candidates in `lists`. */
export function MatchRow(props: MatchRowProps): ReactElement {
  const { thread, lists, isExpanded } = props;
  const styles = useStyles();
  const title = formatThreadName(getSpoolThread(thread));
  const subtitle = describeMatch(thread);
  const warnings = listMatchWarnings(thread);
  const accessibilityLabel = [`Step ${thread.index + 1}`, title, subtitle, ...warnings].join(', ');

  const summary = (
    <>
      <StepSwatches
        thread={thread}
        matchPlaceholder={
          <View style={[styles.placeholder, !isMachineFunction(thread) && styles.dashed]} />
        }
      />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
        {warnings.length > 0 && (
          <View style={styles.tags}>
            {warnings.map((warning) => (
              <Tag key={warning} label={warning} tone="warning" />
            ))}
          </View>
        )}
      </View>
    </>
  );

  if (isMachineFunction(thread) || lists.length === 0) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.row}>
        {summary}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={accessibilityLabel}
        aria-expanded={isExpanded}
        accessibilityHint="Shows the closest threads"
        onPress={() => props.onToggle()}
        style={styles.row}
        pressedStyle={styles.pressed}
      >
        {summary}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={20} />
      </Touchable>
      {isExpanded && <CandidateList thread={thread} lists={lists} onSelect={props.onSelectMatch} />}
    </>
  );
}

function describeMatch(thread: DesignThread): string {
  const { match } = thread;
  if (isMachineFunction(thread)) return MACHINE_FUNCTION_NOTE;
  if (match === null) return 'Not matched yet';
  return `${formatChartName(match.thread)} · ${formatDeltaE(match.deltaE)}`;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  placeholder: { width: 28 },
  dashed: {
    borderRadius: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  text: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
}));
