import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { spacing } from '../theme/metrics';
import type { ImportFailure } from '../importing/importSummary';

/** Names every file, and gives each reason once. */
export function ImportFailureList({
  failures,
}: {
  failures: readonly ImportFailure[];
}): ReactElement {
  const reasons = [...new Set(failures.map((failure) => failure.reason))];
  return (
    <Card>
      {reasons.map((reason) => (
        <View key={reason} style={styles.group}>
          {failures
            .filter((failure) => failure.reason === reason)
            .map(({ fileName }, index) => (
              <Text key={index} variant="bodyStrong">
                {fileName}
              </Text>
            ))}
          <Text variant="caption" color="textMuted">
            {reason}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
