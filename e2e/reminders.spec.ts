import { createPatient, createTherapist } from "./support/accounts";
import { fillField, openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { assignProgram } from "./support/programs";

function readScheduledDates(page) {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem("notificationSchedule"))?.dates
  );
}

test("a reminder keeps its local time across a daylight-saving change", async ({
  openApp,
}) => {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist);
  await assignProgram(therapist, patient, {
    startDate: "2037-03-28",
    endDate: "2037-03-29",
  });
  const page = await openApp(patient, { timezoneId: "Europe/London" });

  await openTab(page, "Settings");
  await pressButton(page, "Reminders");
  await page.getByRole("switch", { name: "Exercise reminders" }).click();
  await pressButton(page, "Change 6:00 PM");
  await fillField(page, "Reminder time", "07:30");
  await pressButton(page, "Done");

  await expect
    .poll(() => readScheduledDates(page))
    .toEqual(["2037-03-28T07:30:00.000Z", "2037-03-29T06:30:00.000Z"]);
});

test("accepting the offer on Today schedules 64 reminders", async ({
  openApp,
}) => {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist);
  await assignProgram(therapist, patient);
  const page = await openApp(patient);

  await pressButton(page, "Set a reminder");

  await expect(page.getByText("Next reminder")).toBeVisible();
  await expect.poll(() => readScheduledDates(page)).toHaveLength(64);
});
