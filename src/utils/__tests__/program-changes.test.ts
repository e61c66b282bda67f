import { describeProgramChanges } from "@/utils/program-changes";
import { buildRevision, buildRevisionItem } from "@test/program-factories";

const bridge = buildRevisionItem();
const squat = buildRevisionItem({ nameEn: "Squat", nameAr: "القرفصاء" });

function describeEdit(changes, language = "en") {
  const previous = buildRevision({ items: [bridge, squat] });
  return describeProgramChanges(
    previous,
    { ...previous, ...changes },
    language
  );
}

it.each([
  [{ reps: 12 }, "Glute bridge: 3 sets of 12 (was 3 sets of 10)"],
  [{ side: "left" }, "Glute bridge: Left side (was No side)"],
  [{ daysOfWeek: [1, 3, 5] }, "Glute bridge: Mon, Wed, Fri (was Every day)"],
  [{ note: "Slowly" }, "Glute bridge: new note “Slowly”"],
])("describes the item change %j", (itemChanges, expectedLine) => {
  expect(
    describeEdit({ items: [{ ...bridge, ...itemChanges }, squat] })
  ).toEqual([expectedLine]);
});

it.each([
  [{ title: "Phase 2" }, "Renamed to “Phase 2”"],
  [{ notes: "Ice afterwards" }, "New program notes: “Ice afterwards”"],
  [{ startDate: "2020-01-04" }, "Start date moved to 4 January 2020"],
  [{ endDate: "2020-02-01" }, "End date set to 1 February 2020"],
])("describes the program change %j", (changes, expectedLine) => {
  expect(describeEdit(changes)).toEqual([expectedLine]);
});

it("does not count an insertion as a reordering", () => {
  const lunge = buildRevisionItem({ nameEn: "Lunge" });

  expect(describeEdit({ items: [lunge, bridge, squat] })).toEqual([
    "Added Lunge",
  ]);
});

it("describes a removal", () => {
  expect(describeEdit({ items: [squat] })).toEqual(["Removed Glute bridge"]);
});

it("describes a reordering", () => {
  expect(describeEdit({ items: [squat, bridge] })).toEqual([
    "Exercises reordered",
  ]);
});

it("finds no change when an exercise was removed and added again", () => {
  expect(
    describeEdit({ items: [bridge, { ...squat, id: "new-item" }] })
  ).toEqual([]);
});

it("uses the Arabic exercise name in Arabic", () => {
  expect(describeEdit({ items: [bridge] }, "ar")).toEqual([
    "تمت إزالة «القرفصاء»",
  ]);
});
