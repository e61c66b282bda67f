import { act, screen, waitFor } from "@testing-library/react-native";

import { authActions } from "@/context/auth-store";
import { setLanguage } from "@/context/language-preference";
import { reminderActions } from "@/context/reminder-store";
import { getDevice } from "@/device/services";
import { navigationRef } from "@/navigation/navigation-ref";
import { pickDate, pressButton, pressControl } from "@test/controls";
import { buildPatientUser, buildProgram, PATIENT_ID } from "@test/factories";
import { emitServerEvent } from "@test/fakes/socket";
import { buildPage, mockRoute } from "@test/mock-server";
import { renderApp } from "@test/render-app";

let scheduler;

function mockOneDayProgram(date) {
  mockRoute(
    "GET /programs",
    buildPage([buildProgram({ startDate: date, endDate: date })])
  );
}

async function toggleReminders() {
  await pressControl("switch", "Exercise reminders");
}

function expectScheduledDates(dates) {
  return waitFor(() => expect(scheduler.schedule?.dates).toEqual(dates));
}

beforeEach(async () => {
  scheduler = getDevice().notificationScheduler;
  mockOneDayProgram("2099-01-05");
  await renderApp({ user: buildPatientUser(), route: "Reminders" });
});

it("does not ask for permission before reminders are enabled", () => {
  expect(scheduler.requestPermission).not.toHaveBeenCalled();
});

describe("with permission", () => {
  beforeEach(async () => {
    await toggleReminders();
    await expectScheduledDates([new Date(2099, 0, 5, 18)]);
  });

  it("shows the next reminder", () => {
    expect(screen.getByText("5 January 2099 · 6:00 PM")).toBeOnTheScreen();
  });

  it("puts no health details in the notification", () => {
    expect(scheduler.schedule).toMatchObject({
      title: "Time to move",
      body: "Open Muruna to see what’s planned for today.",
    });
  });

  it("drops the reminders of a removed time", async () => {
    await act(async () => reminderActions.setTimes(["18:00", "07:30"]));

    await pressButton("Remove 6:00 PM");

    await expectScheduledDates([new Date(2099, 0, 5, 7, 30)]);
  });

  it("follows an edited time", async () => {
    await pressButton("Change 6:00 PM");

    await pickDate(new Date(2027, 0, 4, 7, 30));

    await expectScheduledDates([new Date(2099, 0, 5, 7, 30)]);
  });

  it("follows a program change", async () => {
    mockOneDayProgram("2099-01-07");

    await act(async () =>
      emitServerEvent("program:updated", { patientId: PATIENT_ID })
    );

    await expectScheduledDates([new Date(2099, 0, 7, 18)]);
  });

  it("follows a language change", async () => {
    await act(() => setLanguage("ar"));

    await waitFor(() =>
      expect(scheduler.schedule.title).toBe("حان وقت الحركة")
    );
  });

  it("schedules again after a time zone change", async () => {
    scheduler.replaceAll.mockClear();
    mockRoute("GET /me", buildPatientUser({ timeZone: "Asia/Dubai" }));

    await act(async () =>
      emitServerEvent("patient:updated", { patientId: PATIENT_ID })
    );

    await waitFor(() => expect(scheduler.replaceAll).toHaveBeenCalledTimes(1));
  });

  it("cancels the reminders when they are disabled", async () => {
    await toggleReminders();

    expect(scheduler.schedule).toBeNull();
  });

  it("cancels the reminders on a forced sign-out", async () => {
    await act(() => authActions.signOut("expired"));

    expect(scheduler.schedule).toBeNull();
  });

  it("cancels the reminders when access ends", async () => {
    mockRoute("GET /me", buildPatientUser({ patientStatus: "archived" }));

    await act(async () =>
      emitServerEvent("patient:updated", { patientId: PATIENT_ID })
    );

    await waitFor(() => expect(scheduler.schedule).toBeNull());
  });

  it("opens Today when a reminder is tapped", async () => {
    await act(async () => scheduler.tapNotification());

    expect(navigationRef.getCurrentRoute().name).toBe("Today");
  });
});

describe("without permission", () => {
  beforeEach(async () => {
    scheduler.requestPermission.mockResolvedValue();
    await toggleReminders();
    await screen.findByText("Notifications are turned off");
  });

  it("schedules nothing", () => {
    expect(scheduler.schedule).toBeNull();
  });

  it("offers to open the system settings", async () => {
    await pressButton("Open settings");

    expect(getDevice().openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
