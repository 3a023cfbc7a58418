export type PhotosService = Record<string, never>;

export function createPhotosService(): PhotosService {
  return {};
}
