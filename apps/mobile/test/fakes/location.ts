export function createFakeLocationService() {
  return {};
}
