import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

type NotificationSchedule = {
  /** Names the channel in Android's notification settings. */
  channelName: string;
  title: string;
  body: string;
  dates: Date[];
};

type NotificationScheduler = {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt, unless the user has already answered it for good. */
  requestPermission: () => Promise<void>;
  /** Cancels every scheduled notification, then schedules one for each of `dates`. */
  replaceAll: (schedule: NotificationSchedule) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Returns the function that removes `listener`. */
  addTapListener: (listener: () => void) => () => void;
};

const CHANNEL_ID = "reminders";

let previousOperation: Promise<unknown> = Promise.resolve();

/** A replacement takes many native calls, so an overlapping cancellation would miss some. */
function runExclusively(operation: () => Promise<void>): Promise<void> {
  const result = previousOperation.then(operation, operation);
  previousOperation = result;
  return result;
}

function buildTrigger(date: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === "android")
    return { type: DATE, date, channelId: CHANNEL_ID };
  // On iOS a DATE trigger is a countdown, and scheduling one throws once its date has passed.
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

const notificationScheduler: NotificationScheduler = {
  async hasPermission() {
    // On Android 13 and later, only `status` reflects the app's notification switch.
    const { status } = await Notifications.getPermissionsAsync();
    return status === "granted";
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  replaceAll: ({ channelName, title, body, dates }) =>
    runExclusively(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      for (const date of dates) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body, sound: true },
          trigger: buildTrigger(date),
        });
      }
    }),

  cancelAll: () =>
    runExclusively(Notifications.cancelAllScheduledNotificationsAsync),

  addTapListener(listener) {
    const subscription =
      Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};

// Without a handler, a reminder that is due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export type { NotificationScheduler };
export { notificationScheduler };
