import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing, WRAPPING_FILL } from '../theme/metrics';
import { Icon } from './Icon';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  isTitleStrong?: boolean;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Stands at the end of the row, or below the text when there is no room. */
  trailing?: ReactNode;
  /** `link` shows a chevron; `radio` and `checkbox` show and announce `isChecked`. */
  kind?: 'plain' | 'link' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    leading,
    value,
    trailing,
    kind = 'plain',
    isChecked = false,
    onPress,
  } = props;
  const styles = useStyles();
  const isSelectable = kind === 'radio' || kind === 'checkbox';
  const isHighlighted = kind === 'radio' && isChecked;

  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant={props.isTitleStrong || isHighlighted ? 'bodyStrong' : 'body'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value !== undefined && (
          <Text color="textMuted" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {kind === 'link' && <Icon icon={ChevronRight} color="textMuted" size={20} />}
      {isSelectable && <SelectionMark kind={kind} isChecked={isChecked} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelectable ? kind : 'button'}
      aria-checked={isSelectable ? isChecked : undefined}
      aria-label={props.accessibilityLabel}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isHighlighted && styles.highlighted]}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  highlighted: { backgroundColor: colors.accentSurface },
  pressed: { backgroundColor: colors.surfacePressed },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: WRAPPING_FILL,
  value: { flexShrink: 1 },
}));
