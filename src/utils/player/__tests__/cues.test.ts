import { buildCue, buildStepUtterances } from "@/utils/player/cues";
import { buildExercise, buildProgramItem } from "@test/factories";

function buildItem(fields) {
  return buildProgramItem({ finishedSetCount: 0, ...fields });
}

it.each([
  [
    "ready",
    { side: "left", holdSec: 5, perDay: 2 },
    [
      "Glute bridge",
      "Left side. 3 sets of 10, hold for 5 seconds. Tap “Start” when you’re ready",
    ],
  ],
  ["reps", {}, ["Glute bridge", "Set 1 of 3. 10 times"]],
  ["reps", { finishedSetCount: 1 }, ["Set 2 of 3. 10 times"]],
  [
    "switchSides",
    { side: "both", finishedSetCount: 3 },
    ["Switch sides. Left side"],
  ],
  ["hold", { holdSec: 5 }, ["Hold"]],
])("builds the %s cue for %j", (phase, fields, expectedTexts) => {
  expect(
    buildCue(phase, buildItem(fields), "en").map(({ text }) => text)
  ).toEqual(expectedTexts);
});

it("gives an English-only name to the English voice in an Arabic cue", () => {
  const item = buildItem({ exercise: buildExercise({ nameAr: null }) });

  expect(buildCue("reps", item, "ar")).toEqual([
    { text: "Glute bridge", language: "en" },
    { text: "المجموعة 1 من 3. 10 مرات", language: "ar" },
  ]);
});

it("builds one utterance for each step", () => {
  expect(buildStepUtterances(buildExercise(), "ar")).toEqual([
    { text: "استلقِ على ظهرك.", language: "ar" },
    { text: "ارفع حوضك.", language: "ar" },
  ]);
});

it("gives Arabic-only steps to the Arabic voice in the English app", () => {
  const exercise = buildExercise({
    instructionsEn: "",
    instructionsAr: "ارفع حوضك.",
  });

  expect(buildStepUtterances(exercise, "en")).toEqual([
    { text: "ارفع حوضك.", language: "ar" },
  ]);
});
