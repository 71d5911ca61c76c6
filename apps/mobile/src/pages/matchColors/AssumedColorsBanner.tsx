import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { hasAssumedColor } from '../../designs/threadDisplay';
import type { DesignThread } from '../../types/design';

interface AssumedColorsBannerProps {
  threads: readonly DesignThread[];
}

export function AssumedColorsBanner({ threads }: AssumedColorsBannerProps): ReactElement | null {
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
      description="The file doesn't store them. Set the real colors first, or the matches will be guesses too."
      action={{
        label: 'Set colors',
        onPress: () => navigation.navigate('Recolor', { threadIndex: assumedThreads[0].index }),
      }}
    />
  );
}
