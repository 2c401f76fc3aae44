export function createFakePrinter() {
  return {
    canCreatePdf: true,
    readAssetText: jest.fn().mockResolvedValue('<svg></svg>'),
    readAssetDataUri: jest.fn().mockResolvedValue('data:,'),
    printDocument: jest.fn().mockResolvedValue(undefined),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    composeEmail: jest.fn().mockResolvedValue(undefined),
    shareCsv: jest.fn().mockResolvedValue(undefined),
    deleteFiles: jest.fn(),
  };
}
