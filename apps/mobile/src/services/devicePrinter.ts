import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../types/services';

/** iOS rejects with this code when the dialog closes without printing. Android resolves. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

export const devicePrinter: Printer = {
  async createPdf(html, pageSize) {
    // Without textZoom, Android applies the system's text size to the printed page.
    const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if ((error as { code?: string }).code !== PRINT_CANCELED_CODE) throw error;
    }
  },
};
