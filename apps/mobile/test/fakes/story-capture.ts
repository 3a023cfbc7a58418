export function createFakeStoryCaptureService() {
  return {};
}
