import { i18n } from "@/i18n";

import { callApi, createPatient, createTherapist } from "./support/accounts";
import { fillField, openTab, pressButton } from "./support/controls";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import {
  attachPhoto,
  sendMessage,
  sendNumberedMessages,
} from "./support/messages";
import { blockServer, unblockServer } from "./support/network";
import { restartApp } from "./support/storage";

let therapist;
let patient;

async function openPatientThread(openApp) {
  const page = await openApp(patient);
  await openTab(page, "Messages");
  return page;
}

async function sendText(page, text) {
  await fillField(page, "Message", text);
  await pressButton(page, "Send");
}

async function listStoredMessages() {
  const { results } = await callApi(
    therapist,
    `GET /patients/${patient.id}/messages`
  );
  return results;
}

/** Lets the server store the next message, and drops its response. Returns the POST requests. */
async function dropNextResponse(page) {
  const requests = [];
  await page.route(`${API_URL}/patients/*/messages`, async (route, request) => {
    if (request.method() !== "POST") return route.continue();
    const response = await route.fetch();
    requests.push(request);
    return requests.length === 1 ? route.abort() : route.fulfill({ response });
  });
  return requests;
}

test.beforeEach(async () => {
  therapist = await createTherapist();
  patient = await createPatient(therapist);
});

test("a message appears on the other device and is marked read when opened", async ({
  openApp,
}) => {
  const therapistPage = await openApp(therapist);
  await openTab(therapistPage, "Messages");
  await expect(therapistPage.getByText("No messages yet")).toBeVisible();
  const patientPage = await openPatientThread(openApp);

  await sendText(patientPage, "Better today");

  await expect(
    therapistPage.getByRole("tab", { name: "Messages, 1 unread" })
  ).toBeVisible();
  await expect(patientPage.getByRole("article")).toContainText("Sent");

  await pressButton(therapistPage, "Better today");

  await expect(therapistPage.getByRole("article")).toContainText(
    "Better today"
  );
  await expect(patientPage.getByRole("article")).toContainText("Read");
});

test("an open thread shows a new message without a refresh", async ({
  openApp,
}) => {
  const page = await openPatientThread(openApp);
  await expect(page.getByText("No messages yet")).toBeVisible();

  await sendMessage(therapist, patient, "How is the knee?");

  await expect(page.getByRole("article")).toContainText("How is the knee?");
});

test("a message whose response was lost is stored once", async ({
  openApp,
}) => {
  const page = await openPatientThread(openApp);
  const requests = await dropNextResponse(page);

  await sendText(page, "Better today");

  await expect.poll(() => requests.length).toBe(2);
  expect(await listStoredMessages()).toMatchObject([{ body: "Better today" }]);
});

test("a photo and a text that were queued before a restart are delivered in order", async ({
  openApp,
}) => {
  const page = await openPatientThread(openApp);
  await blockServer(page);
  await attachPhoto(page, i18n.t);
  await sendText(page, "First");
  await sendText(page, "Second");

  await restartApp(page);
  await openTab(page, "Messages");
  await unblockServer(page);

  await expect(page.getByRole("article", { name: "Second" })).toContainText(
    "Sent"
  );
  expect(await listStoredMessages()).toMatchObject([
    { body: "Second", attachmentKey: null },
    { body: "First", attachmentKey: expect.any(String) },
  ]);
});

test("a draft survives a restart", async ({ openApp }) => {
  const page = await openPatientThread(openApp);
  await fillField(page, "Message", "Half a thought");

  await restartApp(page);
  await openTab(page, "Messages");

  await expect(page.getByRole("textbox")).toHaveValue("Half a thought");
});

test("scrolling up loads older messages", async ({ openApp }) => {
  await sendNumberedMessages(therapist, patient, 55);
  const page = await openPatientThread(openApp);

  await page.getByRole("log").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText("Message 1", { exact: true })).toBeInViewport({
      timeout: 100,
    });
  }).toPass();
});

test("a double tap zooms a photo in the viewer", async ({ openApp }) => {
  const page = await openPatientThread(openApp);
  await attachPhoto(page, i18n.t);
  await pressButton(page, "Send");
  await pressButton(page, "Open photo");

  await page.getByRole("dialog", { name: "Photo", exact: true }).dblclick();

  await expect(page.getByRole("button", { name: "Zoom out" })).toBeVisible();
});

test("an archived patient's thread is read-only", async ({ openApp }) => {
  await sendMessage(patient, patient, "Thank you");
  await callApi(therapist, `POST /patients/${patient.id}/archive`);
  const page = await openApp(therapist);

  await openTab(page, "Messages");
  await pressButton(page, "Thank you");

  await expect(page.getByText("Restore them to send messages.")).toBeVisible();
  await expect(page.getByRole("textbox")).toBeHidden();
});
