import { UNDO_DURATION_MS } from '../../stores/libraryStore';
import { showMessage } from './showMessage';

export function showUndoMessage(text: string, onUndo: () => void): void {
  showMessage({ text, durationMs: UNDO_DURATION_MS, action: { label: 'Undo', onPress: onUndo } });
}
