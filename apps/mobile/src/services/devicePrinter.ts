import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../types/services';

export const devicePrinter: Printer = {
  createPdf: async (html, pageSize) =>
    new File((await printToFileAsync({ html, ...pageSize })).uri).bytes(),
  printPdf: (uri) => printAsync({ uri }),
};
