import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '../navigation/useGoBack';
import { spacing } from '../theme/metrics';
import { Button } from './Button';

interface AddAndDoneButtonsProps {
  addLabel: string;
  onAdd: () => void;
}

/** The footer of a list that saves each change at once. */
export function AddAndDoneButtons({ addLabel, onAdd }: AddAndDoneButtonsProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.row}>
      <Button
        label={addLabel}
        variant="secondary"
        icon={Plus}
        onPress={onAdd}
        style={styles.button}
      />
      <Button label="Done" onPress={goBack} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
