export type NotificationsService = Record<string, never>;

export function createNotificationsService(): NotificationsService {
  return {};
}
