export function createFakeMapService() {
  return {};
}
