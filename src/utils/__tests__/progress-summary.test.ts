import { buildProgressSummary } from "@/utils/progress-summary";
import { buildAdherence, buildAdherenceDay } from "@test/progress-factories";

it("lists the period's figures", () => {
  expect(
    buildProgressSummary("Sam <Test>", buildAdherence(), "en").split("\n")
  ).toEqual([
    "Home exercise summary: Sam <Test>",
    "Period: 3 January 2027 to 7 January 2027",
    "Adherence: 25%",
    "Scheduled days with feedback: 2 of 3",
    "Pain (0 to 10): average 2.5, highest 5, latest 0",
    "Difficulty (1 to 5): average 3, highest 4, latest 4",
    "Program assigned or edited: 4 January",
    "- Glute bridge: 1 of 3 done",
    "As reported by the patient in Muruna.",
  ]);
});

it("counts the leading day while today has no feedback", () => {
  const adherence = buildAdherence({
    leadingDay: buildAdherenceDay("2027-01-03", { percent: 0 }),
  });

  expect(buildProgressSummary("Sam Test", adherence, "en")).toContain(
    "Scheduled days with feedback: 2 of 4"
  );
});

it("ends the period today once today has feedback", () => {
  const adherence = buildAdherence({
    leadingDay: null,
    days: [
      buildAdherenceDay("2027-01-07", { percent: 0 }),
      buildAdherenceDay("2027-01-08", { hasFeedback: true, percent: 0 }),
    ],
  });

  expect(buildProgressSummary("Sam Test", adherence, "en")).toContain(
    "Period: 7 January 2027 to 8 January 2027"
  );
});

it("gives a dash and no scores for a period with nothing scheduled", () => {
  const adherence = buildAdherence({
    periodAdherence: null,
    days: [buildAdherenceDay("2027-01-08", { scheduledCount: 0 })],
    exercises: [],
  });

  expect(
    buildProgressSummary("Sam Test", adherence, "en").split("\n").slice(2)
  ).toEqual([
    "Adherence: –",
    "Scheduled days with feedback: 0 of 0",
    "As reported by the patient in Muruna.",
  ]);
});
