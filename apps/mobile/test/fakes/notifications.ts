import { createDevNotificationsService } from "../../dev/services/notifications";

export function createFakeNotificationsService() {
  const service = createDevNotificationsService();
  return {
    ...service,
    requestPermission: jest.fn(service.requestPermission),
    openSettings: jest.fn(service.openSettings),
    subscribeToReminderPress: jest.fn(service.subscribeToReminderPress),
  };
}
