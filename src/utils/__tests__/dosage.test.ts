import {
  estimateDurationMinutes,
  formatDaysOfWeek,
  formatDosage,
  formatSide,
} from "@/utils/dosage";

const dosage = { sets: 3, reps: 10, holdSec: 0, perDay: 1 };

describe("formatDosage", () => {
  it.each([
    [{}, "3 sets of 10"],
    [{ holdSec: 5 }, "3 sets of 10 · hold 5 s"],
    [{ perDay: 2 }, "3 sets of 10 · 2 times a day"],
    [{ sets: 1 }, "10 times"],
    [{ reps: 1, holdSec: 30 }, "3 times · hold 30 s"],
    [{ sets: 1, reps: 1 }, "Once"],
  ])("writes %j in English as %s", (overrides, expected) => {
    expect(formatDosage({ ...dosage, ...overrides }, "en")).toBe(expected);
  });

  it.each([
    [{}, "3 مجموعات · 10 تكرارات"],
    [{ sets: 2, reps: 12, holdSec: 5 }, "مجموعتان · 12 تكرارًا · ثبات 5 ثوانٍ"],
    [{ reps: 100 }, "3 مجموعات · 100 تكرار"],
    [{ reps: 1, holdSec: 30 }, "3 مرات · ثبات 30 ثانية"],
  ])("writes %j with Arabic plural forms", (overrides, expected) => {
    expect(formatDosage({ ...dosage, ...overrides }, "ar")).toBe(expected);
  });

  it("spells out units for speech", () => {
    expect(formatDosage({ ...dosage, holdSec: 5 }, "en", "spoken")).toBe(
      "3 sets of 10, hold for 5 seconds"
    );
  });
});

it.each([
  ["right", "Right side"],
  ["both", "Each side"],
  ["none", null],
] as const)("formats the side %s as %s", (side, expected) => {
  expect(formatSide(side, "en")).toBe(expected);
});

describe("formatDaysOfWeek", () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], "Every day"],
    [[5, 1, 3], "Mon, Wed, Fri"],
    [[1, 2, 3, 4, 5], "Mon to Fri"],
    [[0, 1, 3, 4, 5, 6], "Wed to Mon"],
    [[1, 2, 4, 5], "Mon, Tue, Thu, Fri"],
  ])("writes %j as %s", (days, expected) => {
    expect(formatDaysOfWeek(days, "en")).toBe(expected);
  });

  it("writes full day names in Arabic", () => {
    expect(formatDaysOfWeek([0, 2], "ar")).toBe("الأحد، الثلاثاء");
  });
});

it.each([
  ["right", 5],
  ["both", 9],
] as const)(
  "estimates a held exercise with side %s at %i minutes",
  (side, expected) => {
    expect(estimateDurationMinutes([{ ...dosage, holdSec: 5, side }])).toBe(
      expected
    );
  }
);
