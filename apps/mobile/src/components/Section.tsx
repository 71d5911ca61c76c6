import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Card } from './Card';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="captionStrong" color="textMuted" role="heading" style={styles.title}>
      {title}
    </Text>
  );
}

export function SectionNote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" style={styles.note}>
      {text}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  note?: string;
  children: ReactNode;
}

/** A Card with an optional title above it and note below it. */
export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <Card>{children}</Card>
      {note !== undefined && <SectionNote text={note} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
