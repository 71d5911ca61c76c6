import { useNavigation } from '@react-navigation/native';
import type { FileNameParts } from '@tambour/formats';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { showMessage } from '../../components/messages/showMessage';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../contexts/ServicesContext';
import { useOpenDesignStore } from '../../contexts/StoreContext';
import {
  DESIGN_MIME_TYPE,
  formatSafeFileName,
  writeOutgoingFile,
} from '../../storage/outgoingFiles';
import type { Design } from '../../types/design';
import type { OutputDirectory } from '../../types/services';
import { findConflictingName, findUnusedName, getOriginalFileName } from './exportFileName';
import { createExportBytes, type ExportPlan } from './exportPlan';

const FAILURE_MESSAGES = {
  share: "Couldn't export the design. Check your free storage and try again.",
  save: "Couldn't save the design. Check that the drive is plugged in and has room, then try again.",
  original: "Couldn't send the file. Check your free storage and try again.",
};
const MISMATCH_MESSAGE =
  "The new file didn't match the design when it was checked, so nothing was exported. Try another format.";
const MISSING_SOURCE_MESSAGE =
  "Tambour's copy of the original file can't be read. Open the file again to restore it.";

type ActionName = keyof typeof FAILURE_MESSAGES;

/** A save that waits for the user's decision about an existing file. */
export interface SaveConflict {
  directory: OutputDirectory;
  bytes: Uint8Array;
  existingName: string;
  unusedName: string;
}

export interface ExportActions {
  runningAction: ActionName | null;
  conflict: SaveConflict | null;
  sharePlan(plan: ExportPlan, name: FileNameParts): void;
  savePlan(plan: ExportPlan, name: FileNameParts): void;
  shareOriginal(design: Design): void;
  /** Saves under `fileName`; null cancels the save. */
  resolveConflict(fileName: string | null): void;
}

/** Runs one export at a time. No share sheet or picker opens once the user has left the page. */
export function useExportActions(): ExportActions {
  const services = useServices();
  const navigation = useNavigation();
  const readSourceBytes = useOpenDesignStore((state) => state.readSourceBytes);
  const asyncAction = useAsyncAction();
  const [lastAction, setLastAction] = useState<ActionName | null>(null);
  const [conflict, setConflict] = useState<SaveConflict | null>(null);

  function runAction(actionName: ActionName, action: () => Promise<void>): void {
    asyncAction.run(() => {
      Keyboard.dismiss();
      setLastAction(actionName);
      return action();
    }, FAILURE_MESSAGES[actionName]);
  }

  async function prepareBytes(plan: ExportPlan): Promise<Uint8Array | null> {
    // Writing blocks the JavaScript thread, so the busy state has to be drawn first.
    await new Promise((resolve) => requestAnimationFrame(resolve));
    if (!navigation.isFocused()) return null;
    const bytes = createExportBytes(plan);
    if (bytes === null) showMessage({ tone: 'error', text: MISMATCH_MESSAGE });
    return bytes;
  }

  async function shareBytes(bytes: Uint8Array, name: FileNameParts): Promise<void> {
    const file = { ...name, mimeType: DESIGN_MIME_TYPE, bytes };
    const uri = await writeOutgoingFile(services.temporaryFiles, file);
    if (navigation.isFocused()) await services.shareFile(uri, file.mimeType);
  }

  async function saveBytes(bytes: Uint8Array, name: FileNameParts): Promise<void> {
    const directory = await services.pickDirectory();
    if (directory === null) return;
    const fileName = formatSafeFileName(name);
    const existingNames = directory.listFileNames();
    const existingName = findConflictingName(existingNames, fileName);
    if (existingName === undefined) return writeToDirectory(directory, fileName, bytes);
    setConflict({
      directory,
      bytes,
      existingName,
      unusedName: findUnusedName(existingNames, name),
    });
  }

  return {
    runningAction: asyncAction.isRunning ? lastAction : null,
    conflict,
    sharePlan: (plan, name) =>
      runAction('share', async () => {
        const bytes = await prepareBytes(plan);
        if (bytes) await shareBytes(bytes, name);
      }),
    savePlan: (plan, name) =>
      runAction('save', async () => {
        const bytes = await prepareBytes(plan);
        if (bytes) await saveBytes(bytes, name);
      }),
    shareOriginal: (design) =>
      runAction('original', async () => {
        const bytes = await readSourceBytes(design.id);
        if (bytes) await shareBytes(bytes, getOriginalFileName(design));
        else showMessage({ tone: 'error', text: MISSING_SOURCE_MESSAGE });
      }),
    resolveConflict: (fileName) => {
      setConflict(null);
      if (conflict === null || fileName === null) return;
      runAction('save', () => writeToDirectory(conflict.directory, fileName, conflict.bytes));
    },
  };
}

async function writeToDirectory(
  directory: OutputDirectory,
  fileName: string,
  bytes: Uint8Array,
): Promise<void> {
  await directory.writeFile(fileName, bytes);
  showMessage({ text: `Saved ${fileName}.` });
}
