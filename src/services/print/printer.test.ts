import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createPrinter } from './printer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'cache/Print/1.pdf' })),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    create = jest.fn();
    move = jest.fn();
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'cache' } };
});

const BOARD = { title: '4B points', html: '<p>4B</p>', pageSize: { width: 842, height: 595 } };
const PDF_URI = 'cache/documents/4B points.pdf';
const DRAFT = { subject: 'Subject', body: 'Body', attachment: BOARD };

beforeEach(() => jest.clearAllMocks());

test('a PDF has the document’s page size and ignores the system’s font size', async () => {
  await createPrinter().sharePdf(BOARD);

  expect(printToFileAsync).toHaveBeenCalledWith({ html: BOARD.html, width: 842, height: 595, textZoom: 100 });
});

test('a wide document prints in landscape', async () => {
  await createPrinter().printDocument(BOARD);

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI, orientation: 'landscape' });
});

test('cancelling the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(createPrinter().printDocument(BOARD)).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('The job failed'));

  await expect(createPrinter().printDocument(BOARD)).rejects.toThrow('The job failed');
});

test('an email has the PDF attached', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(true);

  await createPrinter().composeEmail(DRAFT);

  expect(composeAsync).toHaveBeenCalledWith({ subject: 'Subject', body: 'Body', attachments: [PDF_URI] });
});

test('without a mail account, the PDF goes to the share sheet', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(false);

  await createPrinter().composeEmail(DRAFT);

  expect(shareAsync).toHaveBeenCalledWith(PDF_URI, expect.objectContaining({ mimeType: 'application/pdf' }));
});
