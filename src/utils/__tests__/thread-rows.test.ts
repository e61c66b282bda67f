import { buildThreadRows } from "@/utils/thread-rows";
import { buildMessage, buildMessagePayload } from "@test/message-factories";

function buildQueuedMessage(id, queuedAt, errorCode = null) {
  return { ...buildMessagePayload(id, { queuedAt }), errorCode };
}

it.each([
  ["received", { senderId: "other", readAt: "2027-01-04T10:00" }],
  ["sent", { senderId: "viewer", readAt: null }],
  ["read", { senderId: "viewer", readAt: "2027-01-04T10:00" }],
])("gives a stored message the state %s", (state, fields) => {
  expect(buildThreadRows([buildMessage(fields)], [], "viewer")).toMatchObject([
    { state },
  ]);
});

it("shows a message that is both stored and queued once, as sent", () => {
  const rows = buildThreadRows(
    [buildMessage({ id: "same", senderId: "viewer" })],
    [buildQueuedMessage("same", "2027-01-04T09:00")],
    "viewer"
  );

  expect(rows).toMatchObject([{ id: "same", state: "sent" }]);
});

it("puts pending messages after stored ones, in the order of queueing", () => {
  const rows = buildThreadRows(
    [buildMessage({ id: "stored", sentAt: "2027-01-04T12:00" })],
    [
      buildQueuedMessage("first", "2027-01-04T10:00"),
      buildQueuedMessage("second", "2027-01-04T09:00"),
    ],
    "viewer"
  );

  expect(rows.map(({ id }) => id)).toEqual(["second", "first", "stored"]);
});

it("leaves a failed message at the time it was written", () => {
  const rows = buildThreadRows(
    [buildMessage({ id: "stored", sentAt: "2027-01-04T12:00" })],
    [buildQueuedMessage("failed", "2027-01-04T10:00", "file_corrupt")],
    "viewer"
  );

  expect(rows.map(({ id }) => id)).toEqual(["stored", "failed"]);
});

it("puts a separator on the first message of each local day", () => {
  const messages = [
    buildMessage({ sentAt: "2027-01-05T08:00" }),
    buildMessage({ sentAt: "2027-01-05T00:01" }),
    buildMessage({ sentAt: "2027-01-04T23:59" }),
  ];

  const rows = buildThreadRows(messages, [], "viewer");

  expect(rows.map(({ separatorDate }) => separatorDate)).toEqual([
    null,
    "2027-01-05",
    "2027-01-04",
  ]);
});
