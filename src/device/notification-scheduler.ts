import * as Notifications from "expo-notifications";

type NotificationScheduler = {
  cancelAll: () => Promise<void>;
};

const notificationScheduler: NotificationScheduler = {
  cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
};

export type { NotificationScheduler };
export { notificationScheduler };
