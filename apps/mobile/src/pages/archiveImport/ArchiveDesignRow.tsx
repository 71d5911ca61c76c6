import { parseFileName, type ArchiveDesign } from '@tambour/formats';
import { formatSize } from '@tambour/pattern';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folder from 'lucide-react-native/icons/folder';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SelectionMark } from '../../components/SelectionMark';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSettingsStore } from '../../contexts/StoreContext';
import { PARSE_STATE_TAGS } from '../../designs/designText';
import { getParseState } from '../../storage/parseSource';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { ArchiveThumbnail } from './ArchiveThumbnail';
import type { ArchiveThumbnails } from './archiveThumbnails';
import type { DesignChoice } from './useDesignChoices';

interface ArchiveDesignRowProps extends DesignChoice {
  isSelected: boolean;
  thumbnails: ArchiveThumbnails;
  onToggle: (design: ArchiveDesign) => void;
  onChooseFormat: (design: ArchiveDesign) => void;
}

export const ArchiveDesignRow = memo(function ArchiveDesignRow(
  props: ArchiveDesignRowProps,
): ReactElement {
  const { design, file, directory, fit, isSelected } = props;
  const styles = useStyles();
  const units = useSettingsStore((state) => state.settings.units);
  const name = parseFileName(file.entry.fileName).baseName;
  const sizeText = formatSize(file.size, units);
  const formatLabel = file.formatId.toUpperCase();
  const stateTag = PARSE_STATE_TAGS[getParseState(file)];
  const otherFormatLabels = design.files
    .filter((other) => other !== file)
    .map((other) => other.formatId.toUpperCase());
  const hasFormatChoice = otherFormatLabels.length > 0;

  return (
    <View style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={[name, sizeText, formatLabel, directory, fit?.label, stateTag?.label]
          .filter(Boolean)
          .join(', ')}
        onPress={() => props.onToggle(design)}
        style={styles.design}
        pressedStyle={styles.pressed}
      >
        <ArchiveThumbnail file={file} thumbnails={props.thumbnails} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.details}>
            <Text variant="caption" color="textMuted">
              {sizeText}
            </Text>
            {directory !== '' && (
              <View style={styles.directory}>
                <Icon icon={Folder} color="textMuted" size={14} />
                <Text variant="caption" color="textMuted" style={styles.directoryText}>
                  {directory}
                </Text>
              </View>
            )}
          </View>
          <View style={styles.tags}>
            {!hasFormatChoice && <Tag label={formatLabel} />}
            {stateTag && <Tag {...stateTag} />}
            {fit && <Tag label={fit.label} tone={fit.tone} />}
          </View>
        </View>
        <SelectionMark kind="checkbox" isChecked={isSelected} />
      </Touchable>
      {hasFormatChoice && (
        <Touchable
          aria-label={`Format of ${name}, ${sizeText}: ${formatLabel}`}
          onPress={() => props.onChooseFormat(design)}
          style={styles.formats}
          pressedStyle={styles.pressed}
        >
          <Tag label={formatLabel} />
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.text}>
            {`or ${otherFormatLabels.join(', ')}`}
          </Text>
          <Icon icon={ChevronDown} color="textMuted" size={24} />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  design: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  directory: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  directoryText: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  formats: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
