import type { PhotosService } from "@/lib/device/photos";

export function createDevPhotosService(): PhotosService {
  return {};
}
