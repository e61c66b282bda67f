import { getItemErrors, parseDraft } from "@/utils/draft-validation";
import { buildDraft, buildDraftItem } from "@test/program-factories";

const patient = { today: "2020-01-08", language: "en" };

it.each(["12", " 12 ", "١٢", "۱۲"])("reads reps typed as %j as 12", (reps) => {
  const draft = buildDraft({ items: [buildDraftItem({ reps })] });

  expect(parseDraft(draft, patient).items[0].reps).toBe(12);
});

it.each([
  { sets: "1", reps: "1", holdSec: "0", perDay: "1" },
  { sets: "20", reps: "100", holdSec: "300", perDay: "6" },
])("accepts the boundary dosage %j", (dosage) => {
  expect(getItemErrors(buildDraftItem(dosage))).toEqual({});
});

it.each([
  ["sets", "0", "1 to 20"],
  ["sets", "21", "1 to 20"],
  ["sets", "", "1 to 20"],
  ["reps", "101", "1 to 100"],
  ["reps", "1.5", "1 to 100"],
  ["holdSec", "301", "0 to 300"],
  ["perDay", "7", "1 to 6"],
  ["daysOfWeek", [], "Choose at least one day."],
  ["side", "one_side", "Choose left or right."],
])("rejects %s of %j", (field, value, expectedMessage) => {
  expect(getItemErrors(buildDraftItem({ [field]: value }))).toEqual({
    [field]: expectedMessage,
  });
});

it.each([
  ["a title of 121 characters", { title: "a".repeat(121) }],
  ["notes of 4001 characters", { notes: "a".repeat(4001) }],
  ["an end date before the start date", { endDate: "2020-01-07" }],
  [
    "an invalid item",
    { items: [buildDraftItem(), buildDraftItem({ sets: "" })] },
  ],
])("rejects a draft with %s", (_description, overrides) => {
  expect(parseDraft(buildDraft(overrides), patient)).toBeNull();
});

it.each([
  ["en", "Home program, 8 Jan"],
  ["ar", "برنامج منزلي، 8 يناير"],
])(
  "titles an untitled program in the patient's language %s",
  (language, expectedTitle) => {
    const content = parseDraft(buildDraft({ title: " " }), {
      ...patient,
      language,
    });

    expect(content.title).toBe(expectedTitle);
  }
);

it.each([null, "2020-01-01"])(
  "starts an unassigned draft with start date %j on the patient's today",
  (startDate) => {
    expect(parseDraft(buildDraft({ startDate }), patient).startDate).toBe(
      "2020-01-08"
    );
  }
);

it("keeps the past start date of an active program", () => {
  const draft = buildDraft({ version: 1, startDate: "2020-01-01" });

  expect(parseDraft(draft, patient).startDate).toBe("2020-01-01");
});
