import type { Documents, DownloadRequest, PickedDocument } from '@/services/documents';

export function createFakeDocuments() {
  return {
    pickSpreadsheet: jest.fn(async (): Promise<PickedDocument | null> => ({
      name: 'units.xlsx',
      byteCount: 900,
      content: new Blob(['units']),
    })),
    shareCsvDownload: jest.fn(async (_request: DownloadRequest) => undefined),
    deleteAllDocuments: jest.fn(async () => undefined),
  } satisfies Documents;
}
