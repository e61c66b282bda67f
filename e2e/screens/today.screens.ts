import { addCalendarDays } from "@/utils/calendar-date";

import { signInToDemo } from "../support/accounts";
import { editProgram } from "../support/builder";
import { pressButton, waitForText } from "../support/controls";
import { API_URL } from "../support/environment";
import { chooseScores, submitTodayFeedback } from "../support/feedback-sheet";
import { failRequests, stallRequests } from "../support/network";
import { openAsPatient, SAMPLE_NOTES } from "../support/patient-screens";
import { captureScreen } from "../support/screen-capture";

// A new account's time zone is UTC.
const TODAY = new Date().toISOString().slice(0, 10);
const LAST_WEEK = addCalendarDays(TODAY, -7);

async function checkItems(page, itemCount) {
  for (let index = 0; index < itemCount; index++)
    await page.getByRole("checkbox").nth(index).click();
}

captureScreen("today", async ({ openApp, t }) => {
  const page = await openApp(await signInToDemo("layla"));
  return waitForText(page, t("dosage.side.right"));
});

captureScreen("today-loading", async (fixtures) => {
  const { page } = await openAsPatient(fixtures, null, {
    beforeLaunch: (newPage) => stallRequests(newPage, "/programs*"),
  });
  return waitForText(page, fixtures.t("navigation.today"));
});

captureScreen("today-error", async (fixtures) => {
  const { page } = await openAsPatient(fixtures, null, {
    beforeLaunch: (newPage) => failRequests(newPage, "/programs*"),
  });
  return waitForText(page, fixtures.t("common.loadError.title"));
});

captureScreen("today-no-program", async (fixtures) => {
  const { page } = await openAsPatient(fixtures, null);
  return waitForText(page, fixtures.t("today.noProgram.title"));
});

captureScreen("today-starts-later", async (fixtures) => {
  const { page } = await openAsPatient(fixtures, {
    startDate: addCalendarDays(TODAY, 3),
  });
  return waitForText(page, fixtures.t("today.startsLater.message"));
});

captureScreen("today-rest-day", async (fixtures) => {
  const daysOfWeek = [(new Date().getUTCDay() + 1) % 7];
  const { page } = await openAsPatient(fixtures, {
    items: [{ name: "Glute bridge", daysOfWeek }],
  });
  return waitForText(page, fixtures.t("today.restDay"));
});

captureScreen("today-ended", async (fixtures) => {
  const { page } = await openAsPatient(fixtures, {
    startDate: LAST_WEEK,
    endDate: addCalendarDays(TODAY, -1),
  });
  return waitForText(page, fixtures.t("today.ended.title"));
});

captureScreen("today-all-done-sent", async (fixtures) => {
  const { page } = await openAsPatient(fixtures);
  await checkItems(page, 4);
  await submitTodayFeedback(page, fixtures.t);
  return waitForText(page, fixtures.t("today.status.sent"));
});

captureScreen("today-offline-pending", async (fixtures) => {
  const { page } = await openAsPatient(fixtures);
  await checkItems(page, 2);
  await page.context().setOffline(true);
  await submitTodayFeedback(page, fixtures.t);
  return waitForText(page, fixtures.t("today.status.waiting"));
});

captureScreen("today-refused", async (fixtures) => {
  const { page } = await openAsPatient(fixtures);
  const json = {
    code: "validation_error",
    fields: { submittedAt: ["future_time"] },
  };
  await page.route(`${API_URL}/feedback`, (route) =>
    route.fulfill({ status: 400, json })
  );
  await submitTodayFeedback(page, fixtures.t);
  return waitForText(page, fixtures.t("errors.codes.future_time"));
});

captureScreen("today-yesterday-unsent", async (fixtures) => {
  const time = `${addCalendarDays(TODAY, -1)}T12:00:00Z`;
  const { page } = await openAsPatient(
    fixtures,
    { startDate: LAST_WEEK },
    { beforeLaunch: (newPage) => newPage.clock.install({ time }) }
  );
  await checkItems(page, 3);
  await page.clock.setSystemTime(new Date());
  return waitForText(page, fixtures.t("today.yesterday.message"));
});

captureScreen("today-edited", async (fixtures) => {
  const { page, therapist, program } = await openAsPatient(fixtures);
  await checkItems(page, 1);
  const [first, second, third] = program.items;
  await editProgram(therapist, program, {
    items: [
      { ...first, reps: 12 },
      { ...second, perDay: 2 },
      { ...third, note: SAMPLE_NOTES[fixtures.language] },
    ],
  });
  return waitForText(page, fixtures.t("today.changes.showAll"));
});

captureScreen("feedback-sheet", async (fixtures) => {
  const { page } = await openAsPatient(fixtures);
  await checkItems(page, 2);
  await pressButton(page, fixtures.t("today.submit"));
  await chooseScores(page, fixtures.t);
  return page;
});

captureScreen("feedback-sheet-errors", async (fixtures) => {
  const { page } = await openAsPatient(fixtures);
  await pressButton(page, fixtures.t("today.submit"));
  await pressButton(page, fixtures.t("today.feedback.send"));
  return page;
});
