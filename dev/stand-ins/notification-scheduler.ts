import type { NotificationScheduler } from "@/device/notification-scheduler";

const PERMISSION_KEY = "notificationPermission";
const SCHEDULE_KEY = "notificationSchedule";
const TAP_EVENT = "notificationtap";

/**
 * Writes the schedule to localStorage and shows nothing. Set `notificationPermission` to "denied"
 * there to refuse, and dispatch a `notificationtap` event on the window to tap a notification.
 */
const notificationScheduler: NotificationScheduler = {
  hasPermission: async () => localStorage.getItem(PERMISSION_KEY) === "granted",
  async requestPermission() {
    if (!localStorage.getItem(PERMISSION_KEY))
      localStorage.setItem(PERMISSION_KEY, "granted");
  },
  replaceAll: async (schedule) =>
    localStorage.setItem(SCHEDULE_KEY, JSON.stringify(schedule)),
  cancelAll: async () => localStorage.removeItem(SCHEDULE_KEY),
  addTapListener(listener) {
    window.addEventListener(TAP_EVENT, listener);
    return () => window.removeEventListener(TAP_EVENT, listener);
  },
};

export { notificationScheduler };
