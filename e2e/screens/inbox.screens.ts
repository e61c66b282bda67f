import {
  callApi,
  createPatient,
  createTherapist,
  signInToDemo,
} from "../support/accounts";
import { openTab, pressButton } from "../support/controls";
import { sendMessage } from "../support/messages";
import { failRequests, stallRequests } from "../support/network";
import { captureScreen } from "../support/screen-capture";

const LONG_NAME = "Alexandria Montgomery-Featherstonehaugh of Northumberland";

async function openInbox({ openApp, t }, therapist, beforeLaunch?) {
  const page = await openApp(therapist, { beforeLaunch });
  await openTab(page, t("navigation.messages"));
  return page;
}

async function createArchivedThread() {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist, { name: LONG_NAME });
  await sendMessage(
    therapist,
    patient,
    "That was your last session. Well done!"
  );
  await sendMessage(
    patient,
    patient,
    "Thank you for everything, I am back to walking the dog twice a day."
  );
  await callApi(therapist, `POST /patients/${patient.id}/archive`);
  return therapist;
}

captureScreen("inbox", async (context) => {
  const page = await openInbox(context, await signInToDemo("maryam"));
  await page.getByText(context.t("messages.ownPrefix")).first().waitFor();
  return page;
});

captureScreen("inbox-long-text", async (context) =>
  openInbox(context, await createArchivedThread())
);

captureScreen("inbox-empty", async (context) =>
  openInbox(context, await createTherapist())
);

captureScreen("inbox-loading", async (context) =>
  openInbox(context, await createTherapist(), (page) =>
    stallRequests(page, "/threads*")
  )
);

captureScreen("inbox-error", async (context) => {
  const page = await openInbox(context, await createTherapist(), (newPage) =>
    failRequests(newPage, "/threads*")
  );
  await page.getByText(context.t("common.loadError.title")).waitFor();
  return page;
});

captureScreen("inbox-thread", async (context) => {
  const page = await openInbox(context, await signInToDemo("maryam"));
  await page
    .getByRole("button", { name: context.t("messages.ownPrefix") })
    .first()
    .click();
  await page.getByRole("log").waitFor();
  return page;
});

captureScreen("inbox-thread-read-only", async (context) => {
  const page = await openInbox(context, await createArchivedThread());
  await pressButton(page, LONG_NAME);
  await page.getByRole("log").waitFor();
  return page;
});
