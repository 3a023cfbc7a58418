export function createFakeDocumentsService() {
  return {};
}
