import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceDocuments } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = { url: 'http://127.0.0.1/export', headers: { Authorization: 'Bearer token' }, fileName: 'log.csv' };

function mockDownload() {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => destination as File);
}

test('a cancelled picker gives no document', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocuments.pickSpreadsheet()).toBeNull();
});

test('a picked file is uploaded from its URI', async () => {
  const asset = { uri: 'file:///cache/units.xlsx', name: 'units.xlsx', size: 900, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceDocuments.pickSpreadsheet()).toMatchObject({ byteCount: 900, content: { uri: asset.uri } });
});

test('a download carries the session token and is shared under its name', async () => {
  const download = mockDownload();

  await deviceDocuments.shareCsvDownload(DOWNLOAD);

  expect(download.mock.calls[0][2]).toMatchObject({ headers: DOWNLOAD.headers });
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/log\.csv$/), expect.anything());
});

test('deleting all documents removes the exports', async () => {
  mockDownload();
  await deviceDocuments.shareCsvDownload(DOWNLOAD);
  expect(new Directory(Paths.cache, 'exports').exists).toBe(true);

  await deviceDocuments.deleteAllDocuments();

  expect(new Directory(Paths.cache, 'exports').exists).toBe(false);
});
