import type { FileNameParts } from '@tambour/formats';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionNote } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { formatSafeFileName } from '../../storage/outgoingFiles';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { PARTIAL_SUFFIX } from './exportFileName';

interface FileNameFieldProps {
  typedName: string;
  /** The name that the file gets. */
  fileName: FileNameParts;
  isDamaged: boolean;
  onChange: (typedName: string) => void;
}

export function FileNameField({
  typedName,
  fileName,
  isDamaged,
  onChange,
}: FileNameFieldProps): ReactElement {
  const ending = `${isDamaged ? PARTIAL_SUFFIX : ''}.${fileName.extension}`;
  const finalName = formatSafeFileName(fileName);
  return (
    <View style={styles.field}>
      <TextField
        label="File name"
        value={typedName}
        onChangeText={onChange}
        autoCapitalize="none"
        keyboardType="ascii-capable"
        returnKeyType="done"
        trailing={
          <Text color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {ending}
          </Text>
        }
      />
      {typedName + ending !== finalName && (
        <SectionNote text={`Machines need a short, plain name, so this will be ${finalName}.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.md } });
