export function createFakeWidgetsService() {
  return {};
}
