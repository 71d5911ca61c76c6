import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';

interface SelectionMarkProps {
  kind: 'radio' | 'checkbox';
  isChecked: boolean;
}

/** The visual state of a selectable row; the row itself carries the role. */
export function SelectionMark({ kind, isChecked }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  if (kind === 'radio') {
    return <View style={styles.mark}>{isChecked && <Icon icon={Check} color="accent" />}</View>;
  }
  return (
    <View style={[styles.mark, styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} color="onAccent" size={18} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  box: { borderRadius: 7, borderWidth: 1.5, borderColor: colors.controlBorder },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
