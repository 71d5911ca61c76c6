import { useEffect, useState, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useStores } from '../../contexts/StoreContext';
import type { ArchiveSessionState } from '../../stores/archiveSession';
import { ArchiveProgress } from './ArchiveProgress';
import { DesignSelection } from './DesignSelection';

/** Keeps the session that it opened with: the next archive of a pick gets a page of its own. */
export function ArchiveImportPage(): ReactElement | null {
  const { imports } = useStores();
  const [sessionStore] = useState(() => imports.getState().archiveSession);
  return sessionStore && <SessionView sessionStore={sessionStore} />;
}

function SessionView({
  sessionStore,
}: {
  sessionStore: StoreApi<ArchiveSessionState>;
}): ReactElement {
  const session = useStore(sessionStore);
  const { cancel } = session;
  // Leaving the page in any way ends the session, so that later imports are not kept waiting.
  useEffect(() => cancel, [cancel]);

  return session.phase === 'selecting' ? (
    <DesignSelection session={session} />
  ) : (
    <ArchiveProgress session={session} />
  );
}
