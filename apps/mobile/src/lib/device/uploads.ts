export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface UploadsService {
  /** Returns the value that `FormData.append` takes for `file`. */
  createFilePart(file: LocalFile): Promise<Blob>;
}

export function createUploadsService(): UploadsService {
  return {
    // React Native streams a `{ uri, name, type }` part from disk; the DOM types only know Blob.
    createFilePart: async ({ uri, name, mimeType }) =>
      ({ uri, name, type: mimeType }) as unknown as Blob,
  };
}
