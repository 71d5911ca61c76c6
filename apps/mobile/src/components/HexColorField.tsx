import { parseHexColor } from '@tambour/pattern';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../theme/metrics';
import { TextField } from './TextField';

const HEX_PREFIX_PATTERN = /^#?[0-9a-f]{0,6}$/i;
const INVALID_HEX_MESSAGE = 'Enter 3 or 6 characters, from 0–9 and A–F.';

interface HexColorFieldProps {
  label: string;
  /** `#RRGGBB`, or null for an empty field. A value other than the typed one replaces the text. */
  hex: string | null;
  /** Called with `#RRGGBB` whenever the typed text is a valid color. */
  onChange(hex: string): void;
  onFocusChange?(isFocused: boolean): void;
}

export function HexColorField({
  label,
  hex,
  onChange,
  onFocusChange,
}: HexColorFieldProps): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState(hex ?? '');
  const [isEditing, setIsEditing] = useState(false);
  const typedHex = parseHexColor(text);

  const [previousHex, setPreviousHex] = useState(hex);
  if (hex !== previousHex) {
    setPreviousHex(hex);
    if (hex !== typedHex) setText(hex ?? '');
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setIsEditing(true);
    const nextHex = parseHexColor(nextText);
    if (nextHex !== null) onChange(nextHex);
  }

  const trimmedText = text.trim();
  const isIncomplete = trimmedText === '' || (isEditing && HEX_PREFIX_PATTERN.test(trimmedText));
  return (
    <TextField
      label={label}
      value={text}
      onChangeText={changeText}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => {
        setIsEditing(false);
        onFocusChange?.(false);
      }}
      errorMessage={typedHex === null && !isIncomplete ? INVALID_HEX_MESSAGE : null}
      placeholder="#RRGGBB"
      autoCapitalize="characters"
      autoComplete="off"
      spellCheck={false}
      returnKeyType="done"
      trailing={
        <View
          style={[styles.swatch, typedHex ? { backgroundColor: typedHex } : styles.emptySwatch]}
        />
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatch: {
    width: 30,
    height: 30,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  emptySwatch: { borderStyle: 'dashed' },
}));
