import { callApi, createPatient, createTherapist } from "./support/accounts";
import { fillField, openTab, pressButton } from "./support/controls";
import { submitTodayFeedback } from "./support/feedback-sheet";
import { expect, test } from "./support/fixtures";
import { blockServer, stallRequests, unblockServer } from "./support/network";
import { assignProgram } from "./support/programs";
import { restartApp } from "./support/storage";

let therapist;
let patient;

test.beforeEach(async () => {
  therapist = await createTherapist();
  patient = await createPatient(therapist);
  await assignProgram(therapist, patient, { startDate: "2026-01-01" });
});

function getCheckbox(page, name) {
  return page.getByRole("checkbox", { name });
}

async function listFeedback() {
  const { results } = await callApi(
    therapist,
    `GET /patients/${patient.id}/feedback`
  );
  return results;
}

test("the therapist sees 75% after the patient completes 3 of 4 items", async ({
  openApp,
}) => {
  const therapistPage = await openApp(therapist);
  await pressButton(therapistPage, "Sam Test");
  await openTab(therapistPage, "Progress");
  const patientPage = await openApp(patient);
  await getCheckbox(patientPage, "Straight leg raise").click();
  await getCheckbox(patientPage, "Glute bridge").click();
  await getCheckbox(patientPage, "Wall calf stretch").click();

  await submitTodayFeedback(patientPage);

  await expect(therapistPage.getByLabel("Today: 75%")).toBeVisible();
});

test("feedback submitted in airplane mode is stored once after reconnecting", async ({
  openApp,
}) => {
  const page = await openApp(patient);
  await getCheckbox(page, "Glute bridge").click();
  await page.context().setOffline(true);
  await submitTodayFeedback(page);
  await expect(page.getByText("Feedback saved")).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText("Feedback sent")).toBeVisible();
  expect(await listFeedback()).toMatchObject([
    { completedCount: 1, pain: 3, difficulty: 2 },
  ]);
});

test("queued feedback survives a restart and is stored once", async ({
  openApp,
}) => {
  const page = await openApp(patient);
  await getCheckbox(page, "Glute bridge").click();
  await blockServer(page);
  await submitTodayFeedback(page);
  await expect(page.getByText("Feedback saved")).toBeVisible();

  await restartApp(page);
  await expect(page.getByText("Feedback saved")).toBeVisible();
  await unblockServer(page);

  await expect(page.getByText("Feedback sent")).toBeVisible();
  expect(await listFeedback()).toMatchObject([
    { completedCount: 1, pain: 3, difficulty: 2 },
  ]);
});

test("a launch shows the cached Today and its checks while no request is answered", async ({
  openApp,
}) => {
  const page = await openApp(patient);
  await getCheckbox(page, "Glute bridge").click();
  await stallRequests(page, "/**");

  await restartApp(page);

  await expect(getCheckbox(page, "Glute bridge")).toBeChecked();
});

test("an unsent comment survives a restart", async ({ openApp }) => {
  const page = await openApp(patient);
  await pressButton(page, "Submit today’s feedback");
  await fillField(page, "Comment", "Sore after the stairs");

  await restartApp(page);
  await pressButton(page, "Submit today’s feedback");

  await expect(page.getByRole("textbox", { name: "Comment" })).toHaveValue(
    "Sore after the stairs"
  );
});

test("a check on a new phone adds to the feedback that was already sent", async ({
  openApp,
}) => {
  const firstPhone = await openApp(patient);
  await getCheckbox(firstPhone, "Glute bridge").click();
  await submitTodayFeedback(firstPhone);
  await expect(firstPhone.getByText("Feedback sent")).toBeVisible();
  const newPhone = await openApp(patient);

  await getCheckbox(newPhone, "Wall calf stretch").click();

  await expect
    .poll(listFeedback)
    .toMatchObject([{ completedCount: 2, pain: 3 }]);
});

test("feedback at 00:55 on 5 January in Dubai is filed under 5 January", async ({
  openApp,
}) => {
  const page = await openApp(patient, {
    timezoneId: "Asia/Dubai",
    beforeLaunch: (newPage) =>
      newPage.clock.install({ time: "2026-01-05T00:55:00+04:00" }),
  });

  await submitTodayFeedback(page);

  await expect.poll(listFeedback).toMatchObject([{ date: "2026-01-05" }]);
});
