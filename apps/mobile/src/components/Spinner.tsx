import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { spacing } from '../theme/metrics';
import { Text } from './Text';

const APPEARANCE_DELAY_MS = 300;

/** Fills its parent. It appears after a delay, so that fast work does not flash it. */
export function Spinner({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      {isVisible && (
        <>
          <ActivityIndicator size="large" color={colors.accent} aria-hidden />
          <Text color="textMuted" isCentered>
            {label}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
