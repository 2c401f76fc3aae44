import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync as isMailAvailable } from 'expo-mail-composer';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { buildFileName } from '@/domain/fileName';

import type { AssetModule, EmailDraft, PrintDocument, Printer } from './types';

const OUTPUT_DIRECTORY_NAME = 'documents';
/** iOS rejects with this code when the print dialog is cancelled. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

async function openAsset(assetModule: AssetModule): Promise<File> {
  // In an Android release build, `Asset.fromModule` marks an image as downloaded and gives a resource name
  // as its `localUri`. A new instance copies the resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}.${type}" has no localUri after its download`);
  return new File(localUri);
}

function deleteFiles(): void {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Another app may read a file after its dialog has closed, so each file stays until the next one. */
function prepareOutputFile(fileName: string): File {
  deleteFiles();
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

async function createPdf({ title, html, pageSize }: PrintDocument): Promise<File> {
  // Both platforms default to no margins. Without `textZoom`, Android applies the system's font size.
  const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
  const pdf = prepareOutputFile(buildFileName(title, 'pdf'));
  await new File(uri).move(pdf);
  return pdf;
}

/** Prints a PDF, because Android lays HTML out again for whichever paper its dialog starts with. */
async function printDocument(printable: PrintDocument): Promise<void> {
  const { uri } = await createPdf(printable);
  const { width, height } = printable.pageSize;
  try {
    await printAsync({ uri, orientation: width > height ? Orientation.landscape : Orientation.portrait });
  } catch (error) {
    const isCancelled = error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE;
    if (!isCancelled) throw error;
  }
}

async function sharePdf(printable: PrintDocument): Promise<void> {
  const { uri } = await createPdf(printable);
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: printable.title });
}

async function composeEmail({ subject, body, attachment }: EmailDraft): Promise<void> {
  // The iOS composer needs an account in Apple Mail. Other mail apps are in the share sheet.
  if (!(await isMailAvailable())) return sharePdf(attachment);
  const { uri } = await createPdf(attachment);
  await composeAsync({ subject, body, attachments: [uri] });
}

async function shareCsv(title: string, content: ArrayBuffer): Promise<void> {
  const file = prepareOutputFile(buildFileName(title, 'csv'));
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: title });
}

export function createPrinter(): Printer {
  return {
    canCreatePdf: true,
    readAssetText: async (asset) => (await openAsset(asset)).text(),
    readAssetDataUri: async (asset) =>
      `data:application/octet-stream;base64,${await (await openAsset(asset)).base64()}`,
    printDocument,
    sharePdf,
    composeEmail,
    shareCsv,
    deleteFiles,
  };
}
