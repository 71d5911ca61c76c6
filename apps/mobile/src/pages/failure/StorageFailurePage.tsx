import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NewerSchemaError } from '../../storage/openStorage';
import { FailureLayout } from './FailureLayout';

const NEWER_VERSION_TEXT = {
  title: 'Update Tambour to open your Library',
  description:
    'Your Library was saved by a newer version of Tambour. Nothing has been changed or removed.',
};

const UNREADABLE_TEXT = {
  title: "Couldn't open your Library",
  description:
    'Nothing has been changed or removed. Check your free storage, restart your device and try again.',
};

interface StorageFailurePageProps {
  error: unknown;
  onRetry: () => void;
}

export function StorageFailurePage({ error, onRetry }: StorageFailurePageProps): ReactElement {
  const isNewerVersion = error instanceof NewerSchemaError;
  return (
    <FailureLayout>
      <EmptyState icon={TriangleAlert} {...(isNewerVersion ? NEWER_VERSION_TEXT : UNREADABLE_TEXT)}>
        {!isNewerVersion && <Button label="Try again" onPress={onRetry} />}
      </EmptyState>
    </FailureLayout>
  );
}
