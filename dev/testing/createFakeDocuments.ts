import type { Documents } from '@/services/documents';

export function createFakeDocuments() {
  return { deleteAllDocuments: async () => undefined } satisfies Documents;
}
