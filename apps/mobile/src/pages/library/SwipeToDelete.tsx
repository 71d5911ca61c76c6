import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
  /** Returns false when the deletion failed; the card then slides back. */
  onDelete: () => boolean;
  testID: string;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, testID, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const offsetX = useSharedValue(0);
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: offsetX.get() < 0 ? 1 : 0 }));

  function commitDeletion(): void {
    if (!onDelete()) offsetX.set(withTiming(0));
  }

  const gesture = usePanGesture({
    testID,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(Math.min(translationX, 0));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && translationX < -DELETE_DISTANCE) scheduleOnRN(commitDeletion);
      else offsetX.set(withTiming(0));
    },
  });

  return (
    <View style={styles.container}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Icon icon={Trash} color="error" />
        <Text variant="captionStrong" color="error">
          Delete
        </Text>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.container, cardStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1 },
  backdrop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.errorSurface,
  },
}));
