import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

export function NoThreadsFound(): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title="No threads found"
      description="Try the number on the spool, or a color name such as “navy”."
    />
  );
}
