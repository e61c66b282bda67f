import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { notificationScheduler } from "@/device/notification-scheduler";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MONDAY = new Date(2027, 0, 4, 18, 30);
const TUESDAY = new Date(2027, 0, 5, 18, 30);

let scheduledRequests;

function replaceAll(dates) {
  return notificationScheduler.replaceAll({
    channelName: "Reminders",
    title: "Title",
    body: "Body",
    dates,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.push(request)
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => {
      scheduledRequests = [];
    }
  );
});

it("schedules with the trigger of the platform", async () => {
  await replaceAll([MONDAY]);

  expect(scheduledRequests).toEqual([
    {
      content: { title: "Title", body: "Body", sound: true },
      trigger: Platform.select({
        ios: {
          type: "calendar",
          year: 2027,
          month: 1,
          day: 4,
          hour: 18,
          minute: 30,
        },
        android: { type: "date", date: MONDAY, channelId: "reminders" },
      }),
    },
  ]);
});

it("creates the channel on Android only", async () => {
  await replaceAll([MONDAY]);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [["reminders", { name: "Reminders", importance: 5 }]],
    })
  );
});

it("keeps only the later of two overlapping replacements", async () => {
  await Promise.all([replaceAll([MONDAY, TUESDAY]), replaceAll([TUESDAY])]);

  expect(scheduledRequests).toHaveLength(1);
});

it("cancels the notifications of a replacement in progress", async () => {
  await Promise.all([
    replaceAll([MONDAY, TUESDAY]),
    notificationScheduler.cancelAll(),
  ]);

  expect(scheduledRequests).toEqual([]);
});

it("schedules again after a failed replacement", async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(
    new Error("Scheduling failed")
  );

  await Promise.allSettled([replaceAll([MONDAY]), replaceAll([TUESDAY])]);

  expect(scheduledRequests).toHaveLength(1);
});

it.each([
  [{ status: "granted", granted: true }, true],
  [{ status: "undetermined", granted: false }, false],
  [{ status: "denied", granted: true }, false],
])("reads the permission %j as %s", async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notificationScheduler.hasPermission()).toBe(expected);
});

it("removes a tap listener", () => {
  const subscription = { remove: jest.fn() };
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(
    subscription
  );
  const removeListener = notificationScheduler.addTapListener(() => {});

  removeListener();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
