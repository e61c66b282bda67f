import {
  buildFeedbackRequest,
  canSubmitFeedback,
} from "@/utils/feedback-request";

const parts = {
  id: "feedback",
  report: {
    date: "2027-01-05",
    programId: "program",
    programVersion: 1,
    completedItemIds: [],
  },
  answers: { pain: 0, difficulty: 1, comment: "" },
  now: new Date(2027, 0, 5, 0, 55, 7, 42).getTime(),
};

it.each([
  [-240, "2027-01-05T00:55:07.042+04:00"],
  [0, "2027-01-05T00:55:07.042+00:00"],
  [480, "2027-01-05T00:55:07.042-08:00"],
])(
  "writes submittedAt for a time zone offset of %d minutes",
  (offset, expectedTime) => {
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValueOnce(offset);

    expect(buildFeedbackRequest(parts).submittedAt).toBe(expectedTime);
  }
);

it("never dates a replacement before the entry that it replaces", () => {
  const replacedFeedback = {
    submittedAt: new Date(2027, 0, 5, 1, 10).toISOString(),
  };

  const request = buildFeedbackRequest({ ...parts, replacedFeedback });

  expect(request.submittedAt).toMatch(/^2027-01-05T01:10:00\.000/);
});

it("sends an empty comment as null", () => {
  expect(buildFeedbackRequest(parts).comment).toBeNull();
});

it.each([
  ["a replacement for today", "2027-01-08", true, true],
  ["a first entry for yesterday", "2027-01-07", false, true],
  ["a replacement for yesterday", "2027-01-07", true, false],
  ["a first entry two days late", "2027-01-06", false, false],
  ["an entry for tomorrow", "2027-01-09", false, false],
])(
  "decides whether %s can be submitted",
  (_description, date, hasFeedback, expectedResult) => {
    expect(canSubmitFeedback({ date, today: "2027-01-08", hasFeedback })).toBe(
      expectedResult
    );
  }
);
