/** `schedule` holds what is scheduled, or null. The permission prompt grants by default. */
function createNotificationScheduler() {
  const tapListeners = new Set();
  const scheduler = {
    isGranted: false,
    schedule: null,
    tapNotification: () => tapListeners.forEach((listener) => listener()),

    hasPermission: async () => scheduler.isGranted,
    requestPermission: jest.fn(async () => {
      scheduler.isGranted = true;
    }),
    replaceAll: jest.fn(async (schedule) => {
      scheduler.schedule = schedule;
    }),
    cancelAll: jest.fn(async () => {
      scheduler.schedule = null;
    }),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
  return scheduler;
}

export { createNotificationScheduler };
