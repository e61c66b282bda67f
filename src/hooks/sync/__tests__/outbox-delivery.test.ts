import { QueryObserver } from "@tanstack/react-query";

import { queryKeys } from "@/api/query-keys";
import { getOutbox, getOutboxStore } from "@/context/outbox-store";
import { closeDatabase } from "@/db/account-database";
import { getDevice } from "@/device/services";
import { getAdherenceOptions } from "@/hooks/feedback/adherence";
import { startOutboxDelivery } from "@/hooks/sync/outbox-delivery";
import { PATIENT_ID } from "@test/factories";
import {
  buildFeedbackPayload,
  buildMessagePayload,
} from "@test/message-factories";
import {
  buildErrorResponse,
  buildPage,
  mockRoute,
  throwNetworkError,
} from "@test/mock-server";
import {
  buildStoredRecord,
  enqueuePayloads,
  forceSignOut,
  listEntryIds,
  openSignedInAccount,
  restartAccount,
} from "@test/outbox";

let account;
let handleWrite;

function listRequestIds() {
  return handleWrite.mock.calls.map(([{ body }]) => body.id);
}

/** Starts the delivery and lets it run for `durationMs`. */
async function runDelivery(signedInAccount, durationMs = 0) {
  const stopDelivery = startOutboxDelivery(signedInAccount);
  await jest.advanceTimersByTimeAsync(durationMs);
  return stopDelivery;
}

function delayResponse(buildResponse) {
  return (request) =>
    new Promise((resolve) =>
      setTimeout(() => resolve(buildResponse(request)), 1000)
    );
}

beforeEach(async () => {
  account = await openSignedInAccount("user-a");
  handleWrite = jest.fn(buildStoredRecord);
  mockRoute("POST /feedback", handleWrite);
  mockRoute("POST /patients/{id}/messages", handleWrite);
  jest.useFakeTimers();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await closeDatabase();
});

describe("order", () => {
  it("sends feedback and messages in the order of queueing", async () => {
    enqueuePayloads(
      account,
      buildMessagePayload("c"),
      buildFeedbackPayload("a"),
      buildMessagePayload("b")
    );

    await runDelivery(account);

    expect(listRequestIds()).toEqual(["c", "a", "b"]);
  });

  it("sends an entry as soon as it is queued", async () => {
    await runDelivery(account);

    enqueuePayloads(account, buildMessagePayload("first"));
    await jest.advanceTimersByTimeAsync(0);

    expect(listRequestIds()).toEqual(["first"]);
  });

  it("holds a new entry back while a request is in flight", async () => {
    handleWrite.mockImplementation(delayResponse(buildStoredRecord));
    await runDelivery(account);

    enqueuePayloads(
      account,
      buildMessagePayload("first"),
      buildMessagePayload("second")
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(listRequestIds()).toEqual(["first"]);
  });
});

describe("failures", () => {
  beforeEach(() =>
    enqueuePayloads(
      account,
      buildMessagePayload("first"),
      buildMessagePayload("second")
    )
  );

  it.each([
    ["a network error", throwNetworkError],
    ["status 500", () => buildErrorResponse(500, "server_error")],
    ["status 503", () => buildErrorResponse(503, "service_unavailable")],
    ["status 429", () => buildErrorResponse(429, "too_many_attempts")],
  ])("retries with the same id after %s", async (_name, failRequest) => {
    handleWrite.mockImplementationOnce(failRequest);

    await runDelivery(account, 1000);

    expect(listRequestIds()).toEqual(["first", "first", "second"]);
  });

  it("doubles the delay after each failure", async () => {
    jest.spyOn(Math, "random").mockReturnValue(1);
    handleWrite.mockImplementation(throwNetworkError);

    await runDelivery(account, 1000 + 2000 + 4000);

    expect(listRequestIds()).toEqual(["first", "first", "first", "first"]);
  });

  it("makes no retry after it is stopped", async () => {
    handleWrite.mockImplementation(throwNetworkError);
    const stopDelivery = await runDelivery(account);

    stopDelivery();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listRequestIds()).toEqual(["first"]);
  });

  it("skips a refused entry", async () => {
    handleWrite.mockReturnValueOnce(
      buildErrorResponse(409, "patient_archived")
    );

    await runDelivery(account, 60_000);

    expect(listRequestIds()).toEqual(["first", "second"]);
  });

  it("keeps a refused entry and its reason across a restart", async () => {
    handleWrite.mockReturnValueOnce(
      buildErrorResponse(409, "patient_archived")
    );
    await runDelivery(account);

    const { entries } = getOutbox(await restartAccount(account));

    expect(entries).toMatchObject([
      { id: "first", errorCode: "patient_archived" },
    ]);
  });

  it("invalidates the user when access has ended", async () => {
    account.queryClient.setQueryData(queryKeys.me, {});
    handleWrite.mockReturnValue(buildErrorResponse(403, "access_ended"));

    await runDelivery(account);

    expect(account.queryClient.getQueryState(queryKeys.me).isInvalidated).toBe(
      true
    );
  });
});

describe("an entry that always gets status 500", () => {
  beforeEach(() => {
    mockRoute("POST /feedback", () => buildErrorResponse(500, "server_error"));
    enqueuePayloads(
      account,
      buildFeedbackPayload("failing"),
      buildMessagePayload("later")
    );
  });

  it("is deferred, so that a later entry is sent", async () => {
    await runDelivery(account, 15_000);

    expect(getOutbox(account).entries).toMatchObject([
      { id: "failing", errorCode: "delivery_deferred" },
    ]);
  });

  it("is sent again after five minutes", async () => {
    await runDelivery(account, 15_000);
    mockRoute("POST /feedback", handleWrite);

    await jest.advanceTimersByTimeAsync(5 * 60_000);

    expect(listRequestIds()).toEqual(["later", "failing"]);
  });

  it("is sent again after a restart", async () => {
    await runDelivery(account, 15_000);
    mockRoute("POST /feedback", handleWrite);

    await runDelivery(await restartAccount(account));

    expect(listRequestIds()).toEqual(["later", "failing"]);
  });
});

describe("sign-out", () => {
  beforeEach(() =>
    enqueuePayloads(
      account,
      buildFeedbackPayload("feedback"),
      buildMessagePayload("message")
    )
  );

  it("delivers each entry once when the same user signs in again", async () => {
    await forceSignOut(account);

    await runDelivery(await openSignedInAccount("user-a"), 60_000);

    expect(listRequestIds()).toEqual(["feedback", "message"]);
  });

  it("sends nothing when another user signs in", async () => {
    await forceSignOut(account);

    await runDelivery(await openSignedInAccount("user-b"), 60_000);

    expect(listRequestIds()).toEqual([]);
  });

  it("does not retry with another user's token", async () => {
    handleWrite.mockImplementationOnce(throwNetworkError);
    await runDelivery(account);

    await forceSignOut(account);
    await openSignedInAccount("user-b");
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listRequestIds()).toEqual(["feedback"]);
  });

  it.each([
    ["a success", buildStoredRecord],
    ["a refusal", () => buildErrorResponse(409, "feedback_closed")],
  ])(
    "ignores %s that arrives after the account has closed",
    async (_name, buildResponse) => {
      handleWrite.mockImplementation(delayResponse(buildResponse));
      await runDelivery(account);

      await forceSignOut(account);
      await jest.advanceTimersByTimeAsync(60_000);

      expect(
        getOutbox(await openSignedInAccount("user-a")).entries
      ).toMatchObject([
        { id: "feedback", errorCode: null },
        { id: "message", errorCode: null },
      ]);
    }
  );
});

it("caches a delivered message before it leaves the outbox", async () => {
  enqueuePayloads(account, buildMessagePayload("first"));
  let historyAtRemoval;
  getOutboxStore(account).subscribe(() => {
    historyAtRemoval = account.queryClient.getQueryData(
      queryKeys.messages(PATIENT_ID)
    );
  });

  await runDelivery(account);

  expect(historyAtRemoval.messages).toMatchObject([{ id: "first" }]);
});

describe("delivered feedback", () => {
  beforeEach(() =>
    enqueuePayloads(account, buildFeedbackPayload("replacement", "2027-01-04"))
  );

  it("replaces the cached entry of its date", async () => {
    const queryKey = queryKeys.feedback(PATIENT_ID);
    const page = buildPage([
      { id: "later", date: "2027-01-05" },
      { id: "replaced", date: "2027-01-04" },
    ]);
    account.queryClient.setQueryData(queryKey, {
      pages: [page],
      pageParams: [null],
    });

    await runDelivery(account);

    expect(
      account.queryClient.getQueryData(queryKey).pages[0].results
    ).toMatchObject([{ id: "later" }, { id: "replacement" }]);
  });

  it("stays queued while adherence is being refetched", async () => {
    mockRoute(
      "GET /patients/{id}/adherence",
      delayResponse(() => ({ days: [] }))
    );
    new QueryObserver(
      account.queryClient,
      getAdherenceOptions(PATIENT_ID, 7)
    ).subscribe(() => {});

    await runDelivery(account);

    expect(listEntryIds(account)).toEqual(["replacement"]);
  });
});

describe("attachments", () => {
  const path = "accounts/user-a/outbox/photo.jpg";
  let uploads;

  beforeEach(async () => {
    uploads = mockRoute(
      "POST /media",
      Response.json({ key: "key" }, { status: 201 })
    );
    await getDevice().fileStorage.writeText(path, "pixels");
    enqueuePayloads(
      account,
      buildMessagePayload("photo", {
        attachment: { path, width: 800, height: 600 },
      })
    );
  });

  it("sends the key of the uploaded file", async () => {
    await runDelivery(account);

    expect(handleWrite.mock.calls[0][0].body).toEqual({
      id: "photo",
      body: "Text of photo",
      attachmentKey: "key",
    });
  });

  it("uploads once when the message is retried after a restart", async () => {
    handleWrite.mockImplementationOnce(throwNetworkError);
    await runDelivery(account);

    await runDelivery(await restartAccount(account));

    expect(listRequestIds()).toEqual(["photo", "photo"]);
    expect(uploads).toHaveLength(1);
  });

  it("moves the file to the media cache after delivery", async () => {
    await runDelivery(account);

    expect([...getDevice().fileStorage.files.keys()]).toEqual([
      "accounts/user-a/media/key.jpg",
    ]);
  });

  it("records why the server refused the file", async () => {
    mockRoute(
      "POST /media",
      buildErrorResponse(400, "validation_error", { file: ["file_corrupt"] })
    );

    await runDelivery(account);

    expect(getOutbox(account).entries).toMatchObject([
      { errorCode: "file_corrupt" },
    ]);
  });

  it("fails the message when its file is missing", async () => {
    await getDevice().fileStorage.deleteFile(path);

    await runDelivery(account);

    expect(getOutbox(account).entries).toMatchObject([
      { errorCode: "not_found" },
    ]);
  });
});
