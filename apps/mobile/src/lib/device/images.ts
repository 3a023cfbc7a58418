import { Image, type ImageSource } from "expo-image";

export interface ImagesService {
  createAuthenticatedSource(uri: string, accessToken: string): ImageSource;
  clearCache(): Promise<void>;
}

export function createImagesService(): ImagesService {
  return {
    // cacheKey keeps a cached image valid after accessToken rotates.
    createAuthenticatedSource: (uri, accessToken) => ({
      uri,
      cacheKey: uri,
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
    async clearCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
