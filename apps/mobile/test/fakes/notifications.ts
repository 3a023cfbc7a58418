export function createFakeNotificationsService() {
  return {};
}
