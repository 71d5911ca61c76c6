import { StackActions, useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@tambour/pattern';
import { useCallback } from 'react';

import { showMessage } from '../components/messages/showMessage';
import { useStores } from '../contexts/StoreContext';
import { showViewer } from '../navigation/showViewer';
import type { IncomingFile } from '../types/services';
import { describeImportResults } from './importSummary';
import { presentArchivePage } from './presentArchivePage';

type ImportFiles = (
  files: readonly IncomingFile[],
  options?: { showsFirstDesign: boolean },
) => Promise<void>;

/** The one import path for the picker and for files from other apps. A single design opens in the Viewer. */
export function useImportFiles(): ImportFiles {
  const navigation = useNavigation();
  const { imports } = useStores();

  return useCallback(
    async (files, options) => {
      const { archiveSession, importFiles, addFailedSummary } = imports.getState();
      if (archiveSession) {
        const subject = files.length === 1 ? files[0].name : formatQuantity(files.length, 'file');
        showMessage({ text: `${subject} will open after this ZIP.` });
      }
      const summary = await importFiles(files, (session) =>
        presentArchivePage(navigation, session),
      );

      const { results, failures, wasInterrupted } = summary;
      const showLibrary = (): void => navigation.dispatch(StackActions.popTo('Library'));
      if (results.length === 0 && failures.length === 1 && failures[0].fileName === files[0].name) {
        showMessage({ tone: 'error', text: failures[0].reason });
      } else if (failures.length > 0) {
        showLibrary();
        addFailedSummary(summary);
      } else if (wasInterrupted) {
        showMessage({ text: describeImportResults(summary) });
      } else if (results.length === 1 || options?.showsFirstDesign) {
        showViewer(navigation, results[0].designId);
        if (results[0].isDuplicate)
          showMessage({ text: 'This design is already in your Library.' });
      } else if (results.length > 1) {
        showLibrary();
        showMessage({ text: describeImportResults(summary) });
      }
    },
    [imports, navigation],
  );
}
