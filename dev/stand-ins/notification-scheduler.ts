import type { NotificationScheduler } from "@/device/notification-scheduler";

const notificationScheduler: NotificationScheduler = {
  cancelAll: async () => {},
};

export { notificationScheduler };
