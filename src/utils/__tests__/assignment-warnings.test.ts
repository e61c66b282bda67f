import { getAssignmentWarnings } from "@/utils/assignment-warnings";
import { createEditDraft } from "@/utils/program-draft";
import {
  buildExercise,
  buildPatient,
  buildProgram,
  buildProgramItem,
} from "@test/factories";
import { buildDraft, buildDraftItem } from "@test/program-factories";

function getWarnings(draft, { activeProgram = null, language = "en" } = {}) {
  const patient = buildPatient({ today: "2020-01-08", language });
  return getAssignmentWarnings({ draft, patient, activeProgram }, "en");
}

describe("a future start date", () => {
  const activeProgram = buildProgram();

  it("names the gap that replacing the active program leaves", () => {
    const draft = buildDraft({ startDate: "2020-01-14" });

    expect(getWarnings(draft, { activeProgram })).toEqual([
      {
        title: "No exercises until 14 January 2020",
        message:
          "“Knee, weeks 3–6” moves to history as soon as you assign this program. " +
          "Sam Test will have nothing scheduled for 6 days, starting today.",
      },
    ]);
  });

  it("needs no confirmation without an active program", () => {
    expect(getWarnings(buildDraft({ startDate: "2020-01-14" }))).toEqual([]);
  });

  it("names the gap when an edit postpones the active program", () => {
    const draft = {
      ...createEditDraft(activeProgram, "Sam Test"),
      startDate: "2020-01-09",
    };

    expect(getWarnings(draft, { activeProgram })[0].message).toBe(
      "Sam Test will have nothing scheduled today."
    );
  });

  it("is not confirmed again by an edit that keeps it", () => {
    const upcomingProgram = buildProgram({ startDate: "2020-01-14" });
    const draft = createEditDraft(upcomingProgram, "Sam Test");

    expect(getWarnings(draft, { activeProgram: upcomingProgram })).toEqual([]);
  });
});

describe("English-only content", () => {
  const exercise = buildExercise({ nameEn: "Wall slide", nameAr: null });

  it.each([
    ["• Wall slide", { items: [buildDraftItem({ exercise })] }],
    [
      "• Glute bridge",
      {
        items: [
          buildDraftItem({ exercise: buildExercise({ instructionsAr: null }) }),
        ],
      },
    ],
    [
      "• Your note on Glute bridge",
      { items: [buildDraftItem({ note: "Slowly" })] },
    ],
    ["• The program’s notes", { notes: "Ice afterwards" }],
  ])(
    "is listed as %j for a patient who uses Arabic",
    (expectedLine, overrides) => {
      const [warning] = getWarnings(buildDraft(overrides), { language: "ar" });

      expect(warning.message.split("\n")).toEqual([
        "Sam Test uses Muruna in Arabic and will see these in English:",
        expectedLine,
      ]);
    }
  );

  it("needs no confirmation for a patient who uses English", () => {
    expect(
      getWarnings(buildDraft({ items: [buildDraftItem({ exercise })] }))
    ).toEqual([]);
  });

  it("does not include an Arabic note with a Latin abbreviation", () => {
    const draft = buildDraft({ notes: "ثني الركبة 90° (TKR)" });

    expect(getWarnings(draft, { language: "ar" })).toEqual([]);
  });

  it("is not confirmed again by an edit that keeps it", () => {
    const activeProgram = buildProgram({
      notes: "Ice",
      items: [buildProgramItem({ exercise, note: "Slowly" })],
    });
    const draft = createEditDraft(activeProgram, "Sam Test");

    expect(getWarnings(draft, { activeProgram, language: "ar" })).toEqual([]);
  });
});
