import { showMessage } from '../components/messages/showMessage';

/** Runs a synchronous write. On failure it tells the user and returns false. */
export function attemptWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    console.warn('Database write failed.', error);
    showMessage({
      tone: 'error',
      text: "Couldn't save this change. Check your free storage and try again.",
    });
    return false;
  }
}
