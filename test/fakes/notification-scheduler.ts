function createNotificationScheduler() {
  return { cancelAll: jest.fn(async () => {}) };
}

export { createNotificationScheduler };
