import { noop } from 'es-toolkit';
import { Asset } from 'expo-asset';

import { buildFileName } from '@/domain/fileName';

import type { AssetModule, EmailDraft, PrintDocument, Printer } from './types';

/** Safari reads an object URL some time after the click that starts its download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

async function fetchAsset(asset: AssetModule): Promise<Blob> {
  const { uri } = Asset.fromModule(asset);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** expo-print would print the app's own page, so the document gets an invisible frame. */
async function printDocument({ title, html }: PrintDocument): Promise<void> {
  const frame = document.createElement('iframe');
  // A frame with `display: none` prints blank in some browsers.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.title = title;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  const frameWindow = frame.contentWindow;
  if (!frameWindow) throw new Error('The print frame has no contentWindow');
  frameWindow.document.fonts.forEach((font) => void font.load());
  await frameWindow.document.fonts.ready;

  // Browsers name a saved PDF after the top-level page.
  const appTitle = document.title;
  document.title = title;
  frameWindow.addEventListener('afterprint', () => {
    document.title = appTitle;
    frame.remove();
  });
  frameWindow.print();
}

function openLink(attributes: Partial<Pick<HTMLAnchorElement, 'href' | 'download' | 'target'>>): void {
  Object.assign(document.createElement('a'), attributes).click();
}

/** expo-mail-composer encodes a space as "+", which mail programs show literally. */
async function composeEmail({ subject, body }: EmailDraft): Promise<void> {
  const encodedBody = encodeURIComponent(body.replaceAll('\n', '\r\n'));
  // With a new target, web mail does not replace the app.
  openLink({ href: `mailto:?subject=${encodeURIComponent(subject)}&body=${encodedBody}`, target: '_blank' });
}

async function shareCsv(title: string, content: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  openLink({ href, download: buildFileName(title, 'csv') });
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

export function createPrinter(): Printer {
  return {
    canCreatePdf: false,
    readAssetText: async (asset) => (await fetchAsset(asset)).text(),
    readAssetDataUri: async (asset) => readDataUri(await fetchAsset(asset)),
    printDocument,
    sharePdf: printDocument,
    composeEmail,
    shareCsv,
    deleteFiles: noop,
  };
}
