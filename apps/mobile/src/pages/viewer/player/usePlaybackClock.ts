import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Playback } from './playbackStore';

const TICK_INTERVAL_MS = 33;
/** After a stall, playback continues from where it was instead of skipping ahead. */
const MAX_TICK_DURATION_MS = 250;

/** Advances `playback` while it plays, and pauses it when the app or the page is left. */
export function usePlaybackClock(playback: Playback): void {
  const isPlaying = useStore(playback, (state) => state.isPlaying);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isPlaying) return;
    const { advancePlayhead, pause } = playback.getState();
    if (!isFocused) return pause();

    let lastTickTimeMs = performance.now();
    const timer = setInterval(() => {
      const timeMs = performance.now();
      advancePlayhead(Math.min(timeMs - lastTickTimeMs, MAX_TICK_DURATION_MS));
      lastTickTimeMs = timeMs;
    }, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') pause();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [playback, isPlaying, isFocused]);
}
