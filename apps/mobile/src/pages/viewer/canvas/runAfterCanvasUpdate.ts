/**
 * Runs `callback` once `<Canvas>` no longer draws what it showed before the current commit.
 * It may apply that commit as late as the end of the next frame, so this waits for the one after.
 */
export function runAfterCanvasUpdate(callback: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(callback));
}
