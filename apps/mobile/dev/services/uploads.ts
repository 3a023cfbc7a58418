import type { UploadsService } from "@/lib/device/uploads";

export function createDevUploadsService(): UploadsService {
  return {
    async createFilePart({ uri, name, mimeType }) {
      const response = await fetch(uri);
      return new File([await response.blob()], name, { type: mimeType });
    },
  };
}
