import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedDocument {
  name: string;
  byteCount: number;
  /** What FormData uploads. */
  content: Blob;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface Documents {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
  /** Streams a CSV file to disk and opens the share sheet with it. */
  shareCsvDownload(request: DownloadRequest): Promise<void>;
  /** Deletes the files that were picked or exported. */
  deleteAllDocuments(): Promise<void>;
}

// Android's file providers report a CSV file under any of the last five.
const SPREADSHEET_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];
const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const deviceDocuments: Documents = {
  async pickSpreadsheet() {
    const asset = (await getDocumentAsync({ type: SPREADSHEET_TYPES })).assets?.[0];
    if (!asset) return null;
    // React Native's FormData takes a file reference in place of a Blob.
    const content = { uri: asset.uri, name: asset.name, type: 'application/octet-stream' } as unknown as Blob;
    return { name: asset.name, byteCount: asset.size ?? 0, content };
  },

  async shareCsvDownload({ url, headers, fileName }) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async deleteAllDocuments() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
