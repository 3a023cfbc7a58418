import type { CameraService } from "@/lib/device/camera";

export function createDevCameraService(): CameraService {
  return {};
}
