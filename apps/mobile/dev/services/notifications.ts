import type { NotificationsService } from "@/lib/device/notifications";

export function createDevNotificationsService(): NotificationsService {
  return {};
}
