import {
  createPatient,
  createTherapist,
  signInToDemo,
} from "../support/accounts";
import { openTab, pressButton, waitForText } from "../support/controls";
import { failRequests, stallRequests } from "../support/network";
import { captureScreen } from "../support/screen-capture";

async function openDemoProgress({ openApp, t }, name) {
  const page = await openApp(await signInToDemo("maryam"), {
    // The demo data is shared, so its pain flags must stay.
    beforeLaunch: (newPage) =>
      failRequests(newPage, "/patients/*/feedback/review"),
  });
  await pressButton(page, name);
  await openTab(page, t("patients.tabs.progress"));
  return waitForText(page, t("progress.dailyAdherence"));
}

async function openEmptyProgress({ openApp, t }, appOptions?) {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist);
  const page = await openApp(therapist, appOptions);
  await pressButton(page, patient.name);
  await openTab(page, t("patients.tabs.progress"));
  return page;
}

captureScreen("progress", (fixtures) => openDemoProgress(fixtures, "Layla"));

captureScreen("progress-week-by-exercise", async (fixtures) => {
  const page = await openDemoProgress(fixtures, "Omar");
  await page.getByRole("radio").first().click();
  await openTab(page, fixtures.t("progress.lists.exercises"));
  await page
    .getByRole("img", { name: fixtures.t("progress.chartLabel") })
    .click();
  return page;
});

captureScreen("progress-90-days", async (fixtures) => {
  const page = await openDemoProgress(fixtures, "Omar");
  await page.getByRole("radio").last().click();
  return waitForText(page, fixtures.t("progress.dailyAdherence"));
});

captureScreen("progress-share", async (fixtures) => {
  const page = await openDemoProgress(fixtures, "Omar");
  await pressButton(page, fixtures.t("progress.share.title"));
  return page;
});

captureScreen("progress-empty", async (fixtures) =>
  waitForText(
    await openEmptyProgress(fixtures),
    fixtures.t("progress.empty.title")
  )
);

captureScreen("progress-loading", (fixtures) =>
  openEmptyProgress(fixtures, {
    beforeLaunch: (newPage) => stallRequests(newPage, "/patients/*/adherence*"),
  })
);
