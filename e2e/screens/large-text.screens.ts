import { signInToDemo } from "../support/accounts";
import {
  fillField,
  openTab,
  pressButton,
  waitForText,
} from "../support/controls";
import { blockServer, stallRequests } from "../support/network";
import { openAsPatient } from "../support/patient-screens";
import { captureScreen } from "../support/screen-capture";
import { restartApp } from "../support/storage";

const FONT_SCALE = 2;

/** Starts the app with 200% text, as `demoName` unless that is null, and runs `navigate(page, t)`. */
function captureLargeText(name, demoName, navigate) {
  captureScreen(`large-text-${name}`, async ({ openApp, t }) => {
    const account = demoName ? await signInToDemo(demoName) : undefined;
    const page = await openApp(account, { fontScale: FONT_SCALE });
    await navigate(page, t);
    return page;
  });
}

async function openPatientTab(page, tabName) {
  await page.getByRole("searchbox").fill("Omar");
  await pressButton(page, "Omar");
  await openTab(page, tabName);
}

async function openBuilder(page, t) {
  await openPatientTab(page, t("patients.tabs.programs"));
  await pressButton(page, t("programs.start.copyCurrent"));
  await page.getByLabel(t("builder.title")).waitFor();
}

async function openLibrary(page, t) {
  await openTab(page, t("navigation.library"));
  await page
    .getByRole("searchbox", { name: t("library.search") })
    .fill("heel slide");
  await waitForText(page, t("taxonomy.bodyRegion.knee"));
}

captureLargeText("welcome", null, (page, t) =>
  waitForText(page, t("auth.welcome.title"))
);

captureLargeText("join-errors", null, async (page, t) => {
  await pressButton(page, t("auth.welcome.patient"));
  await fillField(page, t("auth.join.code"), "7K3M 9QXA");
  await pressButton(page, t("auth.join.submit"));
});

captureLargeText("patients", "maryam", (page) => waitForText(page, "Layla"));

captureLargeText("invite-code", "maryam", async (page, t) => {
  await page.getByRole("radio", { name: t("patients.groups.invited") }).click();
  await page
    .getByRole("button", { name: t("patients.statuses.invited") })
    .first()
    .click();
  await page
    .getByRole("button", { name: t("patients.invite.show") })
    .first()
    .click();
});

captureLargeText("patient-programs", "maryam", async (page, t) => {
  await openPatientTab(page, t("patients.tabs.programs"));
  await waitForText(page, t("programs.start.copyCurrent"));
});

captureLargeText("progress", "maryam", async (page, t) => {
  await openPatientTab(page, t("patients.tabs.progress"));
  await waitForText(page, t("progress.dailyAdherence"));
});

captureLargeText("builder", "maryam", openBuilder);

captureLargeText("builder-item-sheet", "maryam", async (page, t) => {
  await openBuilder(page, t);
  await page
    .getByRole("button", { name: t("builder.item.reorder", { name: "" }) })
    .first()
    .click();
});

captureLargeText("library", "maryam", openLibrary);

captureLargeText("exercise-detail", "maryam", async (page, t) => {
  await openLibrary(page, t);
  await page
    .getByRole("button", { name: t("taxonomy.bodyRegion.knee") })
    .first()
    .click();
});

captureLargeText("inbox", "maryam", async (page, t) => {
  await openTab(page, t("navigation.messages"));
  await waitForText(page, t("messages.ownPrefix"));
});

captureLargeText("settings", "maryam", (page, t) =>
  openTab(page, t("navigation.settings"))
);

captureLargeText("sign-out-dialog", "layla", async (page, t) => {
  await openTab(page, t("navigation.settings"));
  await pressButton(page, t("account.signOut.action"));
});

captureLargeText("today", "layla", (page, t) =>
  waitForText(page, t("dosage.side.right"))
);

captureLargeText("today-unreachable", "layla", async (page, t) => {
  await waitForText(page, t("dosage.side.right"));
  await blockServer(page);
  await restartApp(page);
  await waitForText(page, t("common.connection.unreachable"));
});

captureLargeText("program", "layla", async (page, t) => {
  await openTab(page, t("navigation.program"));
  await waitForText(page, t("today.program.pdf"));
});

captureLargeText("messages", "layla", async (page, t) => {
  // The demo data is shared, so its messages must stay unread.
  await stallRequests(page, "/patients/*/messages/read");
  await openTab(page, t("navigation.messages"));
  await page.getByRole("article").first().waitFor();
});

captureScreen("large-text-player", async (fixtures) => {
  const { page } = await openAsPatient(fixtures, {}, { fontScale: FONT_SCALE });
  await pressButton(page, fixtures.t("today.start"));
  return page;
});

captureScreen("large-text-feedback-sheet", async (fixtures) => {
  const { page } = await openAsPatient(fixtures, {}, { fontScale: FONT_SCALE });
  await pressButton(page, fixtures.t("today.submit"));
  return page;
});
