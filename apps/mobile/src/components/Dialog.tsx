import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { FLOATING_SHADOW, radius, spacing } from '../theme/metrics';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface DialogProps {
  title: string;
  description?: string;
  children?: ReactNode;
  /** The main action first. */
  actions: readonly ButtonProps[];
  /** Called by the back button and, unless `hasInput`, by a tap outside. */
  onDismiss: () => void;
  hasInput?: boolean;
}

/** Visible while mounted. */
export function Dialog({
  title,
  description,
  children,
  actions,
  onDismiss,
  hasInput,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {!hasInput && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        )}
        <SafeAreaView style={styles.safeArea}>
          <View onAccessibilityEscape={onDismiss} style={styles.panel}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {description !== undefined && <Text color="textMuted">{description}</Text>}
              {children}
              <View style={styles.actions}>
                {actions.map((action) => (
                  <Button key={action.label} {...action} />
                ))}
              </View>
            </ScrollView>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  safeArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
