import {
  addRound,
  buildChecklist,
  findRow,
  getCompletedItemIds,
  replaceRow,
  setRowCompletion,
  toStoredChecklist,
} from "@/utils/checklist";
import { buildProgram, buildProgramItem } from "@test/factories";

const date = "2027-01-08";
const MORNING = Date.parse("2027-01-08T08:00:00Z");
const EVENING = Date.parse("2027-01-08T20:00:00Z");

const bridge = buildProgramItem({ id: "bridge" });
const raise = buildProgramItem({ id: "raise", side: "right", perDay: 2 });
const program = buildProgram({ items: [bridge, raise] });
const emptyChecklist = buildChecklist({ date, program });

function storeCheck(itemId, time = MORNING, isCompleted = true) {
  const row = setRowCompletion(findRow(emptyChecklist, itemId), isCompleted);
  return toStoredChecklist(replaceRow(emptyChecklist, row, time));
}

function storeFirstRound() {
  const row = addRound(findRow(emptyChecklist, "raise"));
  return toStoredChecklist(replaceRow(emptyChecklist, row, MORNING));
}

function buildNoonFeedback(completedItemIds) {
  return { completedItemIds, submittedAt: "2027-01-08T12:00:00Z" };
}

describe("rounds", () => {
  const row = findRow(emptyChecklist, "raise");

  it("leaves an item unchecked before its last round", () => {
    expect(addRound(row)).toMatchObject({ roundCount: 1, isCompleted: false });
  });

  it("checks an item after its last round", () => {
    expect(addRound(addRound(row)).isCompleted).toBe(true);
  });

  it("counts no round beyond the last", () => {
    expect(addRound(addRound(addRound(row))).roundCount).toBe(2);
  });

  it("takes back only the last round when the item is unchecked", () => {
    expect(setRowCompletion(addRound(addRound(row)), false).roundCount).toBe(1);
  });

  it("counts no round when a direct check is undone", () => {
    expect(
      setRowCompletion(setRowCompletion(row, true), false).roundCount
    ).toBe(0);
  });
});

describe("after a program change", () => {
  it.each([
    [
      "keeps a check when the dosage is edited",
      [{ ...raise, reps: 5, perDay: 3 }],
      ["raise"],
    ],
    [
      "carries a check to the same exercise and side",
      [{ ...raise, id: "new" }],
      ["new"],
    ],
    [
      "carries no check to the other side",
      [{ ...raise, id: "new", side: "left" }],
      [],
    ],
    [
      "carries no check to another exercise",
      [buildProgramItem({ side: "right" })],
      [],
    ],
    [
      "carries one check to only one of two equal items",
      [
        { ...raise, id: "first" },
        { ...raise, id: "second" },
      ],
      ["first"],
    ],
    [
      "gives no check to a copy of a checked item",
      [{ ...raise, id: "copy" }, raise],
      ["raise"],
    ],
  ])("%s", (_description, items, expectedIds) => {
    const checklist = buildChecklist({
      date,
      program: buildProgram({ items }),
      storedChecklist: storeCheck("raise"),
    });

    expect(getCompletedItemIds(checklist)).toEqual(expectedIds);
  });

  it("checks an item whose rounds now reach its daily count", () => {
    const checklist = buildChecklist({
      date,
      program: buildProgram({ items: [{ ...raise, perDay: 1 }] }),
      storedChecklist: storeFirstRound(),
    });

    expect(getCompletedItemIds(checklist)).toEqual(["raise"]);
  });
});

describe("with feedback sent at noon", () => {
  const feedback = buildNoonFeedback(["bridge"]);

  it.each([
    ["shows its checks on a new phone", undefined, ["bridge"]],
    [
      "drops an earlier check that it lacks",
      storeCheck("raise", MORNING),
      ["bridge"],
    ],
    [
      "adds a later check to its own",
      storeCheck("raise", EVENING),
      ["bridge", "raise"],
    ],
    ["applies a later uncheck", storeCheck("bridge", EVENING, false), []],
  ])("%s", (_description, storedChecklist, expectedIds) => {
    const checklist = buildChecklist({
      date,
      program,
      storedChecklist,
      feedback,
    });

    expect(getCompletedItemIds(checklist)).toEqual(expectedIds);
  });

  it("keeps the earlier rounds of an unfinished item", () => {
    const storedChecklist = storeFirstRound();

    const checklist = buildChecklist({
      date,
      program,
      storedChecklist,
      feedback,
    });

    expect(findRow(checklist, "raise").roundCount).toBe(1);
  });

  it("accepts a check from a phone whose clock is behind", () => {
    const checklist = buildChecklist({ date, program, feedback });
    const row = setRowCompletion(findRow(checklist, "raise"), true);

    const storedChecklist = toStoredChecklist(
      replaceRow(checklist, row, MORNING)
    );

    expect(
      getCompletedItemIds(
        buildChecklist({ date, program, storedChecklist, feedback })
      )
    ).toEqual(["bridge", "raise"]);
  });

  it("carries its checks to a replacement program on a new phone", () => {
    const newProgram = buildProgram({
      id: "new",
      items: [{ ...bridge, id: "new-bridge" }],
    });

    const checklist = buildChecklist({
      date,
      program: newProgram,
      programs: [newProgram, program],
      feedback,
    });

    expect(getCompletedItemIds(checklist)).toEqual(["new-bridge"]);
  });

  it("marks it outdated after a later check", () => {
    const storedChecklist = storeCheck("raise", EVENING);

    const checklist = buildChecklist({
      date,
      program,
      storedChecklist,
      feedback,
    });

    expect(checklist.isFeedbackOutdated).toBe(true);
  });

  it("leaves it current when the therapist adds an item", () => {
    const editedProgram = buildProgram({
      version: 2,
      items: [bridge, raise, buildProgramItem()],
    });

    const checklist = buildChecklist({
      date,
      program: editedProgram,
      feedback,
    });

    expect(checklist.isFeedbackOutdated).toBe(false);
  });
});
