import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FailureLayout } from './FailureLayout';

/** Resetting the boundary mounts a new navigator, which starts at the Library. */
export function CrashPage({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureLayout>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        description="Your designs and saved changes are safe."
      >
        <Button label="Back to Library" onPress={resetErrorBoundary} />
      </EmptyState>
    </FailureLayout>
  );
}
