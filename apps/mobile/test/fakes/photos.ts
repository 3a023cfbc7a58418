export function createFakePhotosService() {
  return {};
}
