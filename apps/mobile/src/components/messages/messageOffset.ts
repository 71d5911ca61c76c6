import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

/** The height of the focused page's bottom controls, without the safe area. */
export const useMessageOffset = create<number>(() => 0);

/** Keeps messages above the calling page's bottom controls while it has the focus. */
export function useSetMessageOffset(controlsHeight: number): void {
  useFocusEffect(useCallback(() => useMessageOffset.setState(controlsHeight), [controlsHeight]));
}
