import type { Documents } from '@/services/documents';

/** Picks with the browser's file dialog, and downloads what the share sheet would offer. */
export const fakeDocuments: Documents = {
  pickSpreadsheet: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.xlsx,.csv' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files![0]!;
        resolve({ name: file.name, byteCount: file.size, content: file });
      };
      input.click();
    }),

  async shareCsvDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { download: fileName, href }).click();
  },

  deleteAllDocuments: async () => undefined,
};
