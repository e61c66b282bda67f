import {
  act,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { AppState } from "react-native";

import { setHasNetwork } from "@/api/connection";
import { getDevice } from "@/device/services";
import { navigationRef } from "@/navigation/navigation-ref";
import { fillField, pressButton } from "@test/controls";
import { buildPatientUser, PATIENT_ID, PATIENT_USER_ID } from "@test/factories";
import { emitServerEvent } from "@test/fakes/socket";
import { buildAttachmentFields, buildMessage } from "@test/message-factories";
import { buildErrorResponse, buildPage, mockRoute } from "@test/mock-server";
import { renderApp } from "@test/render-app";
import { fakeListTimers } from "@test/timers";

jest.mock("@/device/image-compression", () => ({
  compressImage: async (uri) => ({
    uri: `${uri}#compressed`,
    width: 800,
    height: 600,
  }),
}));

const LIST_ROUTE = "GET /patients/{id}/messages";
const SEND_ROUTE = "POST /patients/{id}/messages";

let readRequests;

function mockMessages(...messages) {
  return mockRoute(LIST_ROUTE, buildPage(messages));
}

function mockSending() {
  return mockRoute(SEND_ROUTE, ({ body }) =>
    buildMessage({ ...body, senderId: PATIENT_USER_ID })
  );
}

function openThread() {
  return renderApp({
    user: buildPatientUser(),
    route: "PatientTabs",
    params: { screen: "Messages" },
  });
}

async function sendText(text) {
  await fillField("Message", text);
  await pressButton("Send");
}

function emitThreadEvent(eventName) {
  return act(async () => emitServerEvent(eventName, { patientId: PATIENT_ID }));
}

function setNetwork(hasNetwork) {
  return act(async () => setHasNetwork(hasNetwork));
}

beforeEach(fakeListTimers);

beforeEach(() => {
  mockMessages();
  readRequests = mockRoute("POST /patients/{id}/messages/read");
});

it("says that messages are not for emergencies", async () => {
  await openThread();

  expect(
    await screen.findByText("Messages are not for emergencies.")
  ).toBeOnTheScreen();
});

describe("sending", () => {
  it("shows a delivered message as sent", async () => {
    mockSending();
    await openThread();

    await sendText("  Better today\n");

    expect(
      await screen.findByLabelText(/^You: Better today · .* · Sent$/)
    ).toBeOnTheScreen();
  });

  it("shows a message as waiting while offline", async () => {
    await openThread();
    await setNetwork(false);

    await sendText("Better today");

    expect(screen.getByText(/Waiting for connection/)).toBeOnTheScreen();
  });

  it("sends a waiting message on reconnection", async () => {
    const requests = mockSending();
    await openThread();
    await setNetwork(false);
    await sendText("Better today");

    await setNetwork(true);

    await screen.findByText(/Sent$/);
    expect(requests).toMatchObject([{ body: { body: "Better today" } }]);
  });

  it.each([
    ["blank text", " \n"],
    ["4,001 characters", "a".repeat(4001)],
  ])("disables Send for %s", async (_name, text) => {
    await openThread();

    await fillField("Message", text);

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("names the limit when the text is too long", async () => {
    await openThread();

    await fillField("Message", "a".repeat(4001));

    expect(
      screen.getByText("Too long. The limit is 4000 characters.")
    ).toBeOnTheScreen();
  });

  it("uploads the compressed copy of a photo", async () => {
    mockSending();
    const uploads = mockRoute(
      "POST /media",
      Response.json({ key: "key" }, { status: 201 })
    );
    getDevice().mediaPicker.pickMedia.mockResolvedValue([
      { uri: "file:///camera.heic" },
    ]);
    await openThread();

    await pressButton("Add a photo");
    await pressButton("Take a photo");
    await waitFor(() =>
      expect(screen.getByRole("button", { name: "Send" })).toBeEnabled()
    );
    await pressButton("Send");

    await screen.findByText(/Sent$/);
    expect(uploads).toMatchObject([
      { body: { file: "file:///camera.heic#compressed" } },
    ]);
  });
});

describe("a refused message", () => {
  beforeEach(async () => {
    mockRoute(SEND_ROUTE, buildErrorResponse(403, "permission_denied"));
    await openThread();
    await sendText("Better today");
    await screen.findByText(/Not sent/);
  });

  it("shows the reason", () => {
    expect(
      screen.getByText("Your account isn’t allowed to do this.")
    ).toBeOnTheScreen();
  });

  it("can be retried", async () => {
    mockSending();

    await pressButton("Retry");

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  });

  it("can be removed", async () => {
    await pressButton("Remove");
    await pressButton(
      "Remove",
      within(screen.getAllByLabelText("Remove this message?")[0])
    );

    expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
  });
});

describe("read receipts", () => {
  it("marks the latest received message as read", async () => {
    mockMessages(
      buildMessage({ id: "latest" }),
      buildMessage({ sentAt: "2020-01-01T09:00:00Z" })
    );

    await openThread();

    await waitFor(() =>
      expect(readRequests).toMatchObject([
        { body: { lastMessageId: "latest" } },
      ])
    );
  });

  it("marks nothing in the background", async () => {
    AppState.currentState = "background";
    mockMessages(buildMessage());

    await openThread();

    await screen.findByText("How is the knee?");
    expect(readRequests).toEqual([]);
  });

  it("marks nothing while another tab is shown", async () => {
    await openThread();
    await act(async () =>
      navigationRef.navigate("PatientTabs", { screen: "Today" })
    );
    mockMessages(buildMessage());

    await emitThreadEvent("message:new");

    await screen.findByText("How is the knee?", {
      includeHiddenElements: true,
    });
    expect(readRequests).toEqual([]);
  });
});

describe("older messages", () => {
  const newestMessage = buildMessage({ body: "Newest" });
  const olderMessage = buildMessage({
    body: "Older",
    sentAt: "2020-01-01T12:00:00Z",
  });
  const next = "https://api.muruna.test/?cursor=older";

  beforeEach(async () => {
    mockRoute(LIST_ROUTE, ({ query }) =>
      query.cursor ?
        buildPage([olderMessage])
      : { results: [newestMessage], next }
    );
    await openThread();
    await fireEventAsync(await screen.findByText("Newest"), "endReached");
    await screen.findByText("Older");
  });

  it("appear under their date", () => {
    expect(
      screen.getByRole("heading", { name: "1 January 2020" })
    ).toBeOnTheScreen();
  });

  it("stay, without a refetch, when a message arrives", async () => {
    const liveMessage = buildMessage({
      body: "Live",
      senderId: PATIENT_USER_ID,
    });
    const requests = mockRoute(LIST_ROUTE, {
      results: [liveMessage, newestMessage],
      next,
    });

    await emitThreadEvent("message:new");

    await screen.findByText("Live");
    expect(screen.getByText("Older")).toBeOnTheScreen();
    expect(requests.filter(({ query }) => query.cursor)).toEqual([]);
  });
});

it("opens a photo in the viewer", async () => {
  mockMessages(buildMessage(buildAttachmentFields("key")));
  await openThread();

  await pressButton("Open photo");

  expect(screen.getByRole("button", { name: "Zoom in" })).toBeOnTheScreen();
});
