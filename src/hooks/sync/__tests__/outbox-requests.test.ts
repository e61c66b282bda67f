import { QueryObserver } from "@tanstack/react-query";

import { queryKeys } from "@/api/query-keys";
import { getOutbox, getOutboxStore } from "@/context/outbox-store";
import { closeDatabase } from "@/db/account-database";
import { getDevice } from "@/device/services";
import { getAdherenceOptions } from "@/hooks/feedback/adherence";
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
  delayResponse,
  enqueuePayloads,
  listEntryIds,
  openSignedInAccount,
  restartAccount,
  runDelivery,
} from "@test/outbox";

let account;
let handleWrite;

beforeEach(async () => {
  account = await openSignedInAccount("user-a");
  handleWrite = jest.fn(buildStoredRecord);
  mockRoute("POST /feedback", handleWrite);
  mockRoute("POST /patients/{id}/messages", handleWrite);
  jest.useFakeTimers();
});

afterEach(closeDatabase);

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

    expect(handleWrite.mock.calls.map(([{ body }]) => body.id)).toEqual([
      "photo",
      "photo",
    ]);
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
