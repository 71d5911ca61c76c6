import type { StitchPattern } from '@tambour/pattern';
import { useCallback, useState } from 'react';

import { createPlayback, type Playback } from './playbackStore';

interface PlaybackControls {
  /** Null while the player is closed. */
  playback: Playback | null;
  openPlayer(): void;
  closePlayer(): void;
}

/** The caller renders only when the player opens or closes. A new `pattern` closes it. */
export function usePlayback(pattern: StitchPattern | null): PlaybackControls {
  const [playback, setPlayback] = useState<Playback | null>(null);
  if (playback !== null && playback.getState().pattern !== pattern) setPlayback(null);

  const openPlayer = useCallback(() => {
    if (pattern === null) return;
    const newPlayback = createPlayback(pattern);
    newPlayback.getState().play();
    setPlayback(newPlayback);
  }, [pattern]);
  const closePlayer = useCallback(() => setPlayback(null), []);

  return { playback, openPlayer, closePlayer };
}
