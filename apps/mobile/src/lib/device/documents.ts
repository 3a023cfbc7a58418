import { getDocumentAsync } from "expo-document-picker";
import type { LocalFile } from "./uploads";

export interface PickedDocument extends LocalFile {
  byteCount: number | undefined;
}

export interface DocumentsService {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export function createDocumentsService(): DocumentsService {
  return {
    async pickDocument() {
      // No type filter: providers report CSV and TSV files under many different MIME types.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      return {
        uri: asset.uri,
        name: asset.name,
        mimeType: asset.mimeType ?? "application/octet-stream",
        byteCount: asset.size,
      };
    },
  };
}
