import { getOutbox } from "@/context/outbox-store";
import { closeDatabase } from "@/db/account-database";
import { getDevice } from "@/device/services";
import { enqueueFeedback, removeOutboxEntry } from "@/hooks/sync/outbox";
import {
  buildFeedbackPayload,
  buildMessagePayload,
} from "@test/message-factories";
import {
  enqueuePayloads,
  listEntryIds,
  openSignedInAccount,
} from "@test/outbox";

let account;

beforeEach(async () => {
  account = await openSignedInAccount("user-a");
});

afterEach(closeDatabase);

describe("enqueueFeedback", () => {
  it.each([
    [
      "drops refused feedback of the same date",
      "2027-01-04",
      "future_time",
      ["new"],
    ],
    [
      "keeps refused feedback of another date",
      "2027-01-03",
      "future_time",
      ["old", "new"],
    ],
    [
      "keeps pending feedback of the same date",
      "2027-01-04",
      null,
      ["old", "new"],
    ],
  ])("%s", (_name, date, errorCode, expectedIds) => {
    enqueuePayloads(account, buildFeedbackPayload("old", date));
    getOutbox(account).actions.updateEntry("old", { errorCode });

    enqueueFeedback(account, buildFeedbackPayload("new", "2027-01-04").request);

    expect(listEntryIds(account)).toEqual(expectedIds);
  });
});

describe("removeOutboxEntry", () => {
  it("deletes the attachment of the entry", async () => {
    const path = "accounts/user-a/outbox/photo.jpg";
    await getDevice().fileStorage.writeText(path, "pixels");
    enqueuePayloads(
      account,
      buildMessagePayload("photo", {
        attachment: { path, width: 800, height: 600 },
      })
    );

    removeOutboxEntry(account, "photo");

    expect(getDevice().fileStorage.getUri(path)).toBeNull();
  });
});
