import { printAsync, printToFileAsync } from 'expo-print';

import { devicePrinter } from './devicePrinter';

const mockFiles = new Map();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { bytes: async () => mockFiles.get(uri), delete: () => mockFiles.delete(uri) };
  },
}));

const A4 = { width: 595, height: 842 };
const PDF_URI = 'file:///cache/Print/1.pdf';
const PDF_BYTES = Uint8Array.of(1, 2, 3);

const createCodedError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => {
    mockFiles.set(PDF_URI, PDF_BYTES);
    return { uri: PDF_URI, numberOfPages: 1 };
  });
});

it("renders at the page size, regardless of the system's text size", async () => {
  await devicePrinter.createPdf('<p>', A4);
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>', ...A4, textZoom: 100 });
});

it("returns the PDF's bytes and removes expo-print's file", async () => {
  expect(await devicePrinter.createPdf('<p>', A4)).toBe(PDF_BYTES);
  expect(mockFiles.size).toBe(0);
});

it('resolves when the iOS print dialog is canceled', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));
  await expect(devicePrinter.printPdf(PDF_URI)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));
  await expect(devicePrinter.printPdf(PDF_URI)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
