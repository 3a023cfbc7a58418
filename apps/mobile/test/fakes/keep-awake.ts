export function createFakeKeepAwakeService() {
  return {};
}
