import type { StoryCaptureService } from "@/lib/device/story-capture";

export function createDevStoryCaptureService(): StoryCaptureService {
  return {};
}
