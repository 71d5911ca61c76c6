import type { MetadataKey } from '@tambour/pattern';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';
import type { Design } from '../../types/design';

const METADATA_FIELDS: readonly { key: MetadataKey; label: string }[] = [
  { key: 'name', label: 'Design name' },
  { key: 'author', label: 'Author' },
  { key: 'category', label: 'Category' },
  { key: 'keywords', label: 'Keywords' },
  { key: 'comments', label: 'Comments' },
  { key: 'copyright', label: 'Copyright' },
];

/** The imported file's name, and the header fields that it has. */
export function FileDetails({ design }: { design: Design }): ReactElement {
  const details = [
    { label: 'File name', value: design.fileName },
    ...METADATA_FIELDS.map(({ key, label }) => ({ label, value: design.metadata[key] })),
  ].filter(({ value }) => value !== undefined);

  return (
    <Section title="From the file">
      {details.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
