import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useMessageOffset } from './messageOffset';
import { hideMessage, registerMessageHost, type FlashMessageOptions } from './showMessage';

export function MessageHost(): ReactElement {
  return (
    <FlashMessage
      ref={attachHost}
      position="bottom"
      // The end of the library's hide animation would also remove a message shown during it.
      animated={false}
      canRegisterAsDefault={false}
      MessageComponent={MessageBar}
    />
  );
}

function attachHost(host: FlashMessage | null): (() => void) | undefined {
  return host ? registerMessageHost(host) : undefined;
}

function MessageBar({
  message: { text, tone, action },
}: {
  message: FlashMessageOptions;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useMessageOffset();
  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.container, { marginBottom: insets.bottom + offset + spacing.sm }]}
    >
      <Pressable accessible={false} onPress={hideMessage} style={styles.bar}>
        {tone === 'error' && <Icon icon={TriangleAlert} color="onInverseSurface" size={20} />}
        <Text color="onInverseSurface" role="alert" numberOfLines={6} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="inverseAccent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.banner,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, marginVertical: spacing.lg },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
