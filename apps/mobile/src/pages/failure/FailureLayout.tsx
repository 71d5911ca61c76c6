import type { ReactElement, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScrollContent } from '../../components/screen/ScrollContent';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** A page frame that needs neither the navigator nor the stores. */
export function FailureLayout({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollContent>{children}</ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
}));
