import { FABRIC_PRESETS } from '@tambour/renderer';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { READABLE_COLUMN, spacing } from '../../theme/metrics';
import { HexColorField } from '../HexColorField';
import { FabricSwatch } from './FabricSwatch';

interface FabricPickerProps {
  fabricHex: string;
  onChange: (fabricHex: string) => void;
  header?: ReactNode;
}

/** The preset fabrics and a field for any other color. */
export function FabricPicker({ fabricHex, onChange, header }: FabricPickerProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  // A new key clears the field's text, which may be invalid.
  const [fieldKey, setFieldKey] = useState(0);
  // Not derived from `fabricHex`: `FFF`, typed on the way to `FFFAF0`, equals the preset White.
  const [customHex, setCustomHex] = useState(
    FABRIC_PRESETS.some(({ hex }) => hex === fabricHex) ? null : fabricHex,
  );

  function selectPreset(hex: string): void {
    Keyboard.dismiss();
    setCustomHex(null);
    setFieldKey(fieldKey + 1);
    setIsFieldFocused(false);
    onChange(hex);
  }

  function selectCustomColor(hex: string): void {
    setCustomHex(hex);
    onChange(hex);
  }

  /** The field is last, so this keeps it and its message in view when the keyboard takes the space. */
  function revealFocusedField(): void {
    if (isFieldFocused) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onContentSizeChange={revealFocusedField}
      contentContainerStyle={styles.content}
    >
      {header}
      <View role="radiogroup" aria-label="Fabric" style={styles.swatches}>
        {FABRIC_PRESETS.map((preset) => (
          <FabricSwatch
            key={preset.hex}
            preset={preset}
            isSelected={preset.hex === fabricHex}
            onPress={() => selectPreset(preset.hex)}
          />
        ))}
      </View>
      <HexColorField
        key={fieldKey}
        label="Custom color"
        hex={customHex}
        onChange={selectCustomColor}
        onFocusChange={setIsFieldFocused}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
});
