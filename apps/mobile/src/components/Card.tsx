import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../theme/metrics';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A rounded surface with a divider between its children. */
export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized list; the rows together look like a Card. */
export function CardSegment({ index, itemCount, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.firstSegment,
        index === itemCount - 1 && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const surface = {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  } as const;
  return {
    card: { ...surface, borderRadius: radius.card },
    divider: { height: 1, backgroundColor: colors.border },
    segment: { ...surface, borderTopWidth: 0 },
    firstSegment: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  };
});
