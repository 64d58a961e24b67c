import type { Documents } from '@/services/documents';

export const fakeDocuments: Documents = { deleteAllDocuments: async () => undefined };
