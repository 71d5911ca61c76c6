import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useOpenDesignStore } from '../contexts/StoreContext';
import { useGoBack } from '../navigation/useGoBack';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FLOATING_SHADOW, radius, spacing } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { useWindowLayout } from '../theme/useWindowLayout';
import { Button } from './Button';
import { MessageHost } from './messages/MessageHost';
import { useSetMessageOffset } from './messages/messageOffset';
import { HEADER_HEIGHT } from './screen/Header';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  /** Takes the maximum height, for a virtualized list; otherwise the sheet fits its content. */
  isTall?: boolean;
  /** A scrolling view. */
  children: ReactNode;
}

/** The body of a transparent modal page. It leaves the canvas visible, which refits to the rest. */
export function Sheet({ title, isTall, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sidePanelWidth } = useWindowLayout();
  const closeSheet = useGoBack();
  const setSheetHeight = useOpenDesignStore((state) => state.setSheetHeight);
  useEffect(() => () => setSheetHeight(0), [setSheetHeight]);
  useSetMessageOffset(0);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: () => {
      'worklet';
      if (dragOffset.get() > DISMISS_DISTANCE) scheduleOnRN(closeSheet);
      else dragOffset.set(withTiming(0));
    },
  });

  const panelSize =
    sidePanelWidth === null
      ? [styles.bottomPanel, isTall && styles.tallPanel]
      : [
          styles.sidePanel,
          {
            width: sidePanelWidth + insets.right,
            paddingRight: insets.right,
            marginTop: insets.top + HEADER_HEIGHT,
          },
        ];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <Animated.View
        aria-modal
        onAccessibilityEscape={closeSheet}
        onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
        style={[styles.panel, panelSize, { paddingBottom: insets.bottom }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {title}
              </Text>
              <Button label="Done" variant="plain" onPress={closeSheet} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
      <MessageHost />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    borderTopLeftRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  bottomPanel: { maxHeight: '60%', borderTopRightRadius: radius.sheet },
  tallPanel: { height: '56%' },
  sidePanel: { flex: 1, alignSelf: 'flex-end' },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 20,
    paddingRight: spacing.md,
  },
}));
