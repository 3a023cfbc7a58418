export const PICKED_PHOTO_URI = "file:///cache/picked.jpg";

export function createFakePhotosService() {
  const keptUris = new Set<string>();
  let keptPhotoCount = 0;
  return {
    keptUris,
    pickPhoto: jest.fn(async (): Promise<string | null> => PICKED_PHOTO_URI),
    takePhoto: jest.fn(async (): Promise<string | null> => PICKED_PHOTO_URI),
    async keepPhoto() {
      const keptUri = `file:///documents/label-${++keptPhotoCount}.jpg`;
      keptUris.add(keptUri);
      return keptUri;
    },
    resolvePhotoUri: (keptUri: string) => keptUri,
    hasPhoto: async (keptUri: string) => keptUris.has(keptUri),
    deletePhoto: async (keptUri: string) => void keptUris.delete(keptUri),
  };
}
