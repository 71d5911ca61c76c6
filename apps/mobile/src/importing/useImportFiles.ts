import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@tambour/pattern';
import { useCallback } from 'react';

import { showMessage } from '../components/messages/showMessage';
import { useImportStore } from '../contexts/StoreContext';
import { showViewer } from '../navigation/showViewer';
import type { IncomingFile } from '../types/services';

type ImportFiles = (
  files: readonly IncomingFile[],
  options?: { showsFirstDesign: boolean },
) => Promise<void>;

/** The one import path for the picker and for files from other apps. A single design opens in the Viewer. */
export function useImportFiles(): ImportFiles {
  const navigation = useNavigation();
  const importFiles = useImportStore((state) => state.importFiles);
  const setFailedSummary = useImportStore((state) => state.setFailedSummary);

  return useCallback(
    async (files, options) => {
      const summary = await importFiles(files);
      const { results, failures } = summary;
      if (failures.length === 1 && results.length === 0) {
        showMessage({ tone: 'error', text: failures[0].reason });
      } else if (failures.length > 0) {
        setFailedSummary(summary);
      } else if (results.length === 1 || options?.showsFirstDesign) {
        showViewer(navigation, results[0].designId);
        if (results[0].isDuplicate)
          showMessage({ text: 'This design is already in your Library.' });
      } else if (results.length > 1) {
        const designCount = new Set(results.map((result) => result.designId)).size;
        showMessage({ text: `Opened ${formatQuantity(designCount, 'design')}.` });
      }
    },
    [importFiles, navigation, setFailedSummary],
  );
}
