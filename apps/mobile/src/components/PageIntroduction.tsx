import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './Text';

/** A sentence at the top of a page that says what its choices affect. */
export function PageIntroduction({ text }: { text: string }): ReactElement {
  return (
    <Text color="textMuted" style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
});
