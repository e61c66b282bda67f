import { screen } from "@testing-library/react-native";

import { ExerciseThumbnail } from "@/components/programs/ExerciseThumbnail";
import { pressButton } from "@test/controls";
import { buildPage, mockRoute } from "@test/mock-server";
import {
  BRIDGE,
  buildKneeProgram,
  LEG_RAISE,
  publishPrograms,
  renderToday,
  setLocalTime,
  toggleItem,
} from "@test/patient-app";
import { buildRevision } from "@test/program-factories";

// Each row renders one thumbnail, so its calls identify the rows that rendered.
jest.mock("@/components/programs/ExerciseThumbnail", () => ({
  ExerciseThumbnail: jest.fn(() => null),
}));

it.each([
  ["no program", [], "Your therapist hasn’t assigned a program yet."],
  [
    "a later start",
    [buildKneeProgram({ startDate: "2027-01-11" })],
    "Your program starts on Monday 11 January",
  ],
  [
    "a rest day",
    [buildKneeProgram({ items: [{ ...BRIDGE, daysOfWeek: [1] }] })],
    "Your next exercises are on Monday 11 January.",
  ],
  [
    "an ended program",
    [buildKneeProgram({ endDate: "2027-01-07" })],
    "Your program has ended",
  ],
])(
  "explains %s in place of the feedback button",
  async (_description, programs, expectedText) => {
    await renderToday({ programs });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText("Submit today’s feedback")).toBeNull();
  }
);

it("counts the exercises that are left", async () => {
  await renderToday();

  await toggleItem("Glute bridge");

  expect(screen.getByText("1 exercise to go")).toBeOnTheScreen();
});

it("says when all exercises are done", async () => {
  await renderToday({ programs: [buildKneeProgram({ items: [BRIDGE] })] });

  await toggleItem("Glute bridge");

  expect(screen.getByText("All done for today")).toBeOnTheScreen();
});

it("re-renders no other row when an item is checked", async () => {
  await renderToday();
  ExerciseThumbnail.mockClear();

  await toggleItem("Glute bridge");

  expect(ExerciseThumbnail.mock.calls.map(([{ url }]) => url)).toEqual([
    BRIDGE.exercise.thumbnailUrl,
  ]);
});

it("completes every round of an item that is checked directly", async () => {
  await renderToday({
    programs: [buildKneeProgram({ items: [{ ...BRIDGE, perDay: 2 }] })],
  });

  await toggleItem("Glute bridge");

  expect(screen.getByText("2 of 2 today")).toBeOnTheScreen();
});

it("starts unchecked after midnight", async () => {
  await renderToday();
  await toggleItem("Glute bridge");

  await setLocalTime("2027-01-09T00:00");

  expect(
    screen.getByRole("checkbox", { name: "Glute bridge" })
  ).not.toBeChecked();
});

it("shows an earlier day's unsent checks in the week", async () => {
  await renderToday();
  await toggleItem("Glute bridge");

  await setLocalTime("2027-01-09T08:00");

  expect(
    screen.getByLabelText("Friday: 1 of 2 exercises done")
  ).toBeOnTheScreen();
});

describe("when the program is replaced", () => {
  const newProgram = buildKneeProgram({
    id: "new",
    items: [{ ...LEG_RAISE, id: "new-raise" }],
  });

  it("carries the day's checks over", async () => {
    await renderToday();
    await toggleItem("Leg raise");

    await publishPrograms([newProgram]);

    expect(screen.getByText("All done for today")).toBeOnTheScreen();
  });

  it("announces the new program", async () => {
    await renderToday();

    await publishPrograms([newProgram]);

    expect(screen.getByText("You have a new program")).toBeOnTheScreen();
  });
});

describe("when the program is edited", () => {
  beforeEach(async () => {
    await renderToday({ programs: [buildKneeProgram({ items: [BRIDGE] })] });
    mockRoute(
      "GET /programs/{id}/revisions",
      buildPage([
        buildRevision({
          version: 2,
          items: [{ ...LEG_RAISE, nameEn: "Leg raise" }],
        }),
        buildRevision({ items: [{ ...BRIDGE, nameEn: "Glute bridge" }] }),
      ])
    );
    await publishPrograms([
      buildKneeProgram({ version: 2, items: [LEG_RAISE] }),
    ]);
  });

  it("says what changed", async () => {
    expect(await screen.findByText(/Removed.*Glute bridge/)).toBeOnTheScreen();
  });

  it("removes the notice when it is dismissed", async () => {
    await pressButton("Dismiss the program update");

    expect(
      screen.queryByText("Your therapist updated your program")
    ).toBeNull();
  });
});
