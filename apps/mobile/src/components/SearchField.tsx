import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`; shorter text fits at the largest text size. */
  placeholder?: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={placeholder}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon icon={Search} color="textMuted" size={20} />}
      trailing={
        query !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              accessibilityLabel="Clear search"
              color="textMuted"
              size={20}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
