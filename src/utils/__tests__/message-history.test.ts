import {
  addMessages,
  appendOlderPage,
  mergeNewestPage,
} from "@/utils/message-history";
import { PATIENT_USER_ID } from "@test/factories";
import { buildMessage } from "@test/message-factories";

const READ_AT = "2027-01-04T10:00:00Z";

/** `id` is also the minute at which the message was sent. */
function buildNumberedMessage(id, overrides = {}) {
  return buildMessage({ id, sentAt: `2027-01-04T09:0${id}:00Z`, ...overrides });
}

function buildHistory(ids, olderCursor = null) {
  return { messages: ids.map((id) => buildNumberedMessage(id)), olderCursor };
}

describe("mergeNewestPage", () => {
  it("keeps the older messages and their cursor when the page overlaps them", () => {
    const history = mergeNewestPage(
      buildHistory([4, 3, 2], "before-2"),
      buildHistory([5, 4], "before-4")
    );

    expect(history).toEqual(buildHistory([5, 4, 3, 2], "before-2"));
  });

  it("drops older messages that a gap separates from the page", () => {
    const history = mergeNewestPage(
      buildHistory([2, 1]),
      buildHistory([6, 5], "before-5")
    );

    expect(history).toEqual(buildHistory([6, 5], "before-5"));
  });

  it("detects a gap behind a message that the outbox has just delivered", () => {
    const history = mergeNewestPage(
      buildHistory([6, 2, 1]),
      buildHistory([6, 5], "before-5")
    );

    expect(history).toEqual(buildHistory([6, 5], "before-5"));
  });

  it("keeps a message that was delivered after the page was read", () => {
    const history = mergeNewestPage(
      buildHistory([7]),
      buildHistory([6, 5], "before-5")
    );

    expect(history).toEqual(buildHistory([7, 6, 5], "before-5"));
  });

  it("applies a read receipt to the older messages of the same sender only", () => {
    const otherSenderMessage = buildNumberedMessage(1, {
      senderId: PATIENT_USER_ID,
    });
    const history = addMessages(buildHistory([3, 2]), [otherSenderMessage]);
    const page = {
      messages: [buildNumberedMessage(3, { readAt: READ_AT })],
      olderCursor: "before-3",
    };

    const { messages } = mergeNewestPage(history, page);

    expect(messages.map(({ readAt }) => readAt)).toEqual([
      READ_AT,
      READ_AT,
      null,
    ]);
  });
});

describe("addMessages", () => {
  it("ignores a message that a refetch has already added", () => {
    expect(
      addMessages(buildHistory([2, 1]), [buildNumberedMessage(2)])
    ).toEqual(buildHistory([2, 1]));
  });
});

describe("appendOlderPage", () => {
  it("takes the messages and the cursor of the page", () => {
    expect(
      appendOlderPage(buildHistory([4, 3], "before-3"), buildHistory([2, 1]))
    ).toEqual(buildHistory([4, 3, 2, 1]));
  });
});
