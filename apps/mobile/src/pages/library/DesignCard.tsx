import { formatSize } from '@tambour/pattern';
import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { DesignThumbnail } from '../../components/DesignThumbnail';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSettingsStore } from '../../contexts/StoreContext';
import { formatStitchCount, PARSE_STATE_TAGS } from '../../designs/designText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import type { Design } from '../../types/design';
import { formatOpenedDate } from './formatOpenedDate';
import { SwipeToDelete } from './SwipeToDelete';

const ROW_THUMBNAIL_SIZE = 84;
const NO_BREAK_SPACE = '\u00A0';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

interface DesignCardProps {
  design: Design;
  /** A tile has its picture above the text; a row has it beside the text. */
  isTile: boolean;
  onOpen: (designId: string) => void;
  onRename: (design: Design) => void;
  onDelete: (designId: string) => boolean;
}

export const DesignCard = memo(function DesignCard({
  design,
  isTile,
  onOpen,
  onRename,
  onDelete,
}: DesignCardProps): ReactElement {
  const styles = useStyles();
  const units = useSettingsStore((state) => state.settings.units);
  const sizeText = formatSize(design.size, units);
  const stitchCountText = formatStitchCount(design);
  const formatLabel = design.formatId.toUpperCase();
  const stateTag = PARSE_STATE_TAGS[design.parseState];
  const dateText = formatOpenedDate(design.lastOpenedAt);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'rename') onRename(design);
    if (nativeEvent.actionName === 'delete') onDelete(design.id);
  }

  return (
    <SwipeToDelete testID={`swipe-${design.displayName}`} onDelete={() => onDelete(design.id)}>
      <Touchable
        testID="design-card"
        aria-label={[
          design.displayName,
          formatLabel,
          sizeText,
          stitchCountText,
          stateTag?.label,
          dateText,
        ]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onOpen(design.id)}
        onLongPress={() => onRename(design)}
        style={[styles.card, !isTile && styles.row]}
        pressedStyle={styles.pressed}
      >
        <DesignThumbnail design={design} size={isTile ? '100%' : ROW_THUMBNAIL_SIZE} />
        <View style={isTile ? styles.tileText : styles.rowText}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {design.displayName}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${sizeText} · ${stitchCountText.replace(' ', NO_BREAK_SPACE)}`}
          </Text>
          <View style={styles.tags}>
            <Tag label={formatLabel} />
            {stateTag && <Tag {...stateTag} />}
            <Text variant="caption" color="textMuted">
              {dateText}
            </Text>
          </View>
        </View>
      </Touchable>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressed: { backgroundColor: colors.surfacePressed },
  rowText: { flex: 1, gap: 2 },
  tileText: { gap: 2, padding: spacing.xs, paddingTop: spacing.md },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 2,
  },
}));
