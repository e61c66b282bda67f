import { queryKeys } from "@/api/query-keys";
import { getOutbox } from "@/context/outbox-store";
import { closeDatabase } from "@/db/account-database";
import {
  buildFeedbackPayload,
  buildMessagePayload,
} from "@test/message-factories";
import {
  buildErrorResponse,
  mockRoute,
  throwNetworkError,
} from "@test/mock-server";
import {
  buildStoredRecord,
  delayResponse,
  enqueuePayloads,
  forceSignOut,
  openSignedInAccount,
  restartAccount,
  runDelivery,
} from "@test/outbox";

let account;
let handleWrite;

function listRequestIds() {
  return handleWrite.mock.calls.map(([{ body }]) => body.id);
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
