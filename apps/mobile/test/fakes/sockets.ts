export function createFakeSocketsService() {
  return {};
}
