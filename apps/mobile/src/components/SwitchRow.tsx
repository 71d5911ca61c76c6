import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../theme/metrics';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes one large target and one screen-reader stop. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <View style={styles.text}>
        <ListRow title={title} subtitle={subtitle} />
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 16 },
  pressed: { backgroundColor: colors.surfacePressed },
  text: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.surface },
  thumbOn: { backgroundColor: colors.onAccent },
}));
