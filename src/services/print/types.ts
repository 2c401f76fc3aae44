/** A self-contained HTML document whose pages all have one size. */
export interface PrintDocument {
  /** Also names the PDF file. */
  title: string;
  html: string;
  /** In points (1/72 inch), after rotation to the document's orientation. */
  pageSize: { width: number; height: number };
}

export interface EmailDraft {
  subject: string;
  /** Plain text that is complete without the attachment. */
  body: string;
  attachment: PrintDocument;
}

/** What the `import` of a bundled file yields. */
export type AssetModule = number | string;

export interface AssetReader {
  readAssetText: (asset: AssetModule) => Promise<string>;
  readAssetDataUri: (asset: AssetModule) => Promise<string>;
}

/** Hands documents to the platform. A dialog that the teacher cancels is not an error. */
export interface Printer extends AssetReader {
  /** False in a browser, where `sharePdf` opens the print dialog and `composeEmail` attaches nothing. */
  canCreatePdf: boolean;
  printDocument: (printDocument: PrintDocument) => Promise<void>;
  sharePdf: (printDocument: PrintDocument) => Promise<void>;
  composeEmail: (draft: EmailDraft) => Promise<void>;
  shareCsv: (title: string, content: ArrayBuffer) => Promise<void>;
  /** Deletes the files that the other functions left on the device. */
  deleteFiles: () => void;
}
