import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { hasAssumedColor } from '../designs/threadDisplay';
import type { DesignThread } from '../types/design';
import { Banner } from './Banner';

interface AssumedColorsBannerProps {
  threads: readonly DesignThread[];
  description: string;
}

export function AssumedColorsBanner({
  threads,
  description,
}: AssumedColorsBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const assumedThreads = threads.filter(hasAssumedColor);
  if (assumedThreads.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={
        assumedThreads.length === threads.length
          ? 'These colors are guesses'
          : 'Some colors are guesses'
      }
      description={description}
      action={{
        label: 'Set colors',
        onPress: () => navigation.navigate('Recolor', { threadIndex: assumedThreads[0].index }),
      }}
    />
  );
}
