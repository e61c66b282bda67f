import { fireEvent, screen } from "@testing-library/react-native";

import { NumberCell } from "@/components/ui/NumberCell";
import { getOpenDraft } from "@/context/program-draft-store";
import { createBlankDraft } from "@/utils/program-draft";
import { pressButton } from "@test/controls";
import { buildExercise, buildPatient } from "@test/factories";
import { buildDraft, buildDraftItem } from "@test/program-factories";
import { renderBuilder } from "@test/program-screens";
import { fakeListTimers } from "@test/timers";

jest.mock("@/components/ui/NumberCell", () => ({
  NumberCell: jest.fn(
    jest.requireActual("@/components/ui/NumberCell").NumberCell
  ),
}));

// react-native-draggable-flatlist uses InteractionManager, which logs a deprecation warning.
jest.spyOn(console, "warn").mockImplementation(() => {});

const bridge = buildDraftItem();
const squat = buildDraftItem({ exercise: buildExercise({ nameEn: "Squat" }) });
const draft = buildDraft({ items: [bridge, squat] });

beforeEach(fakeListTimers);

function getRowLabels() {
  return screen
    .getAllByLabelText(/^Sets, /)
    .map(({ props }) => props["aria-label"]);
}

it("renders no other row while a dosage is typed", async () => {
  await renderBuilder(draft);
  NumberCell.mockClear();

  fireEvent.changeText(screen.getByLabelText("Reps, Squat"), "12");

  expect(NumberCell.mock.calls.map(([props]) => props["aria-label"])).toEqual([
    "Sets, Squat",
    "Reps, Squat",
    "Hold (s), Squat",
    "Per day, Squat",
  ]);
});

it("shows Arabic digits as Western digits", async () => {
  await renderBuilder(draft);

  fireEvent.changeText(screen.getByLabelText("Reps, Squat"), "١٢");

  expect(screen.getByLabelText("Reps, Squat")).toHaveDisplayValue("12");
});

it("shows the valid range under an invalid dosage", async () => {
  await renderBuilder(draft);

  fireEvent.changeText(screen.getByLabelText("Sets, Squat"), "21");

  expect(screen.getByRole("alert")).toHaveTextContent("1 to 20");
});

it("moves an item up from its sheet", async () => {
  await renderBuilder(draft);
  await pressButton(/^Squat/);

  await pressButton("Move up");

  await pressButton("Done");
  expect(getRowLabels()).toEqual(["Sets, Squat", "Sets, Glute bridge"]);
});

it("restores a removed item at its index with Undo", async () => {
  await renderBuilder(draft);
  await pressButton(/^Glute bridge/);
  await pressButton("Remove");

  await pressButton("Undo");

  expect(getRowLabels()).toEqual(["Sets, Glute bridge", "Sets, Squat"]);
});

it("applies one item's side to all items", async () => {
  await renderBuilder(draft);
  await pressButton(/^Squat/);
  fireEvent.press(screen.getByRole("radio", { name: "Left" }));

  await pressButton("Apply to all: side");

  await pressButton("Done");
  expect(screen.getAllByText("Left side · Every day")).toHaveLength(2);
});

it("applies one item's days to all items", async () => {
  await renderBuilder(draft);
  await pressButton(/^Squat/);
  fireEvent.press(screen.getByRole("checkbox", { name: "Tuesday" }));

  await pressButton("Apply to all: days");

  await pressButton("Done");
  expect(screen.getAllByText("Wed to Mon")).toHaveLength(2);
});

it("ends a four-week program on its 28th day", async () => {
  await renderBuilder(draft, {
    patient: buildPatient({ today: "2020-01-01" }),
  });
  await pressButton("No end date");

  fireEvent.press(screen.getByRole("radio", { name: /After 4 weeks/ }));

  expect(screen.getByRole("button", { name: "Ends 28 Jan" })).toBeOnTheScreen();
});

it("shows a draft with changes in the bar after the builder is closed", async () => {
  await renderBuilder(draft);

  await pressButton("Close");

  expect(
    screen.getByRole("button", { name: /Program for Sam Test/ })
  ).toHaveTextContent(/2 exercises/);
});

it("drops an unchanged draft when the builder is closed", async () => {
  await renderBuilder(createBlankDraft(buildPatient()));

  await pressButton("Close");

  expect(getOpenDraft()).toBeUndefined();
});

it("discards a draft after a confirmation", async () => {
  await renderBuilder(draft);
  await pressButton("More actions");
  await pressButton(/Discard changes/);

  await pressButton("Discard");

  expect(getOpenDraft()).toBeUndefined();
});
