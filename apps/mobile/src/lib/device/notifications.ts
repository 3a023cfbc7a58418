import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

export interface NotificationsService {
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Returns null if no reminder is scheduled or the permission has been revoked. */
  getReminderHour(): Promise<number | null>;
  /** Repeats daily at the local `hour`, and replaces an earlier schedule. */
  scheduleReminder(hour: number): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that unsubscribes. */
  subscribeToReminderPress(listener: () => void): () => void;
}

/** Identifies both the notification request and its Android channel. */
const REMINDER_ID = "wine-of-the-day";

export function createNotificationsService(): NotificationsService {
  return {
    async requestPermission() {
      // Android 13 shows the permission prompt only after a channel exists.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(REMINDER_ID, {
          name: "Wine of the Day",
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    openSettings: () => Linking.openSettings(),

    async getReminderHour() {
      if (!(await Notifications.getPermissionsAsync()).granted) return null;
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const reminder = requests.find(({ identifier }) => identifier === REMINDER_ID);
      return reminder ? Number(reminder.content.data?.hour) : null;
    },

    async scheduleReminder(hour) {
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: {
          title: "Your Wine of the Day",
          body: "A new wine is waiting for you.",
          data: { hour },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: REMINDER_ID,
          hour,
          minute: 0,
        },
      });
    },

    cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

    subscribeToReminderPress(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response?.notification.request.identifier !== REMINDER_ID) return;
        Notifications.clearLastNotificationResponse();
        listener();
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
