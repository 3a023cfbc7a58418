export type StoryCaptureService = Record<string, never>;

export function createStoryCaptureService(): StoryCaptureService {
  return {};
}
