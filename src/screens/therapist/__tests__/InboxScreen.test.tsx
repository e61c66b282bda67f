import { screen } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/navigation-ref";
import { fillField, pressButton } from "@test/controls";
import {
  buildPatient,
  buildTherapistUser,
  PATIENT_ID,
  PATIENT_USER_ID,
} from "@test/factories";
import {
  buildAttachmentFields,
  buildMessage,
  buildThread,
} from "@test/message-factories";
import { buildErrorResponse, buildPage, mockRoute } from "@test/mock-server";
import { renderApp } from "@test/render-app";
import { fakeListTimers } from "@test/timers";

function openInbox(...threads) {
  mockRoute("GET /threads", buildPage(threads));
  return renderApp({
    user: buildTherapistUser(),
    route: "TherapistTabs",
    params: { screen: "Inbox" },
  });
}

beforeEach(fakeListTimers);

it("describes a thread with its unread count and latest message", async () => {
  const lastMessage = buildMessage({
    senderId: PATIENT_USER_ID,
    body: "Much\nbetter",
    sentAt: "2020-01-01T12:00:00Z",
  });

  await openInbox(buildThread({ lastMessage, unreadCount: 2 }));

  expect(
    await screen.findByRole("button", {
      name: "Sam Test · 2 unread messages · 1 January 2020 · Much better",
    })
  ).toBeOnTheScreen();
});

it("previews an attachment without text as a photo", async () => {
  const lastMessage = buildMessage({
    body: "",
    ...buildAttachmentFields("key"),
  });

  await openInbox(buildThread({ lastMessage }));

  expect(
    await screen.findByRole("button", { name: /You: Photo$/ })
  ).toBeOnTheScreen();
});

it("opens a thread in the patient's Messages tab", async () => {
  await openInbox(buildThread());

  await pressButton(/^Sam Test/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "PatientDetail",
    params: { patientId: PATIENT_ID, tab: "messages" },
  });
});

it("flags a thread that has a refused message", async () => {
  mockRoute("GET /patients/{id}", buildPatient());
  mockRoute(
    "POST /patients/{id}/messages",
    buildErrorResponse(409, "patient_archived")
  );
  await openInbox(buildThread());

  await pressButton(/^Sam Test/);
  await fillField("Message", "See you on Monday");
  await pressButton("Send");
  await pressButton("Back");

  expect(
    await screen.findByRole("button", { name: /^Sam Test · Not sent/ })
  ).toBeOnTheScreen();
});

it("leads to the patients when there is no thread", async () => {
  await openInbox();

  await pressButton("Go to patients");

  expect(navigationRef.getCurrentRoute().name).toBe("Patients");
});

it("shows the unread count on the tab", async () => {
  mockRoute("GET /unread-count", { unreadCount: 3 });

  await openInbox();

  expect(await screen.findByLabelText("Messages, 3 unread")).toBeOnTheScreen();
});
