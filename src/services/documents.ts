export interface Documents {
  /** Deletes the files that were picked or exported. */
  deleteAllDocuments(): Promise<void>;
}

export const deviceDocuments: Documents = { deleteAllDocuments: async () => undefined };
