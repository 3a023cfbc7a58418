export type CameraService = Record<string, never>;

export function createCameraService(): CameraService {
  return {};
}
