import { signInToDemo } from "../support/accounts";
import { openTab, pressButton } from "../support/controls";
import { captureScreen } from "../support/screen-capture";

async function openReminders({ openApp, t }) {
  const page = await openApp(await signInToDemo("layla"));
  await openTab(page, t("navigation.settings"));
  await pressButton(page, t("reminders.title"));
  return page;
}

async function enableReminders(page, t) {
  await page.getByRole("switch", { name: t("reminders.toggle") }).click();
  await page.getByText(t("reminders.addTime")).waitFor();
}

captureScreen("reminders-offer", async ({ openApp, t }) => {
  const page = await openApp(await signInToDemo("layla"));
  await page
    .getByRole("button", { name: t("reminders.offer.accept") })
    .scrollIntoViewIfNeeded();
  return page;
});

captureScreen("reminders-off", openReminders);

captureScreen("reminders-on", async ({ openApp, t }) => {
  const page = await openReminders({ openApp, t });
  await enableReminders(page, t);
  await pressButton(page, t("reminders.addTime"));
  await pressButton(page.getByRole("dialog"), t("common.done"));
  return page;
});

captureScreen("reminders-time-picker", async ({ openApp, t }) => {
  const page = await openReminders({ openApp, t });
  await enableReminders(page, t);
  await pressButton(page, t("reminders.addTime"));
  return page;
});

captureScreen("reminders-denied", async ({ openApp, t }) => {
  const page = await openReminders({ openApp, t });
  await page.evaluate(() =>
    localStorage.setItem("notificationPermission", "denied")
  );
  await enableReminders(page, t);
  return page;
});
