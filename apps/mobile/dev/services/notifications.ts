import type { NotificationsService } from "@/lib/device/notifications";

/** Keeps the schedule in memory and shows no notification. */
export function createDevNotificationsService(): NotificationsService {
  let reminderHour: number | null = null;
  return {
    requestPermission: async () => true,
    openSettings: async () => {},
    getReminderHour: async () => reminderHour,
    async scheduleReminder(hour) {
      reminderHour = hour;
    },
    async cancelReminder() {
      reminderHour = null;
    },
    subscribeToReminderPress: () => () => {},
  };
}
