import { fireEvent, screen } from "@testing-library/react-native";

import { hasVoice } from "@/device/speech";
import { navigationRef } from "@/navigation/navigation-ref";
import { pressButton } from "@test/controls";
import {
  BRIDGE,
  buildKneeProgram,
  LEG_RAISE,
  publishPrograms,
  renderToday,
} from "@test/patient-app";

jest.mock("@/device/speech");

beforeEach(async () => {
  hasVoice.mockResolvedValue(false);
  const items = [
    { ...BRIDGE, perDay: 2, note: "Lower slowly." },
    { ...LEG_RAISE, daysOfWeek: [1] },
  ];
  await renderToday({ programs: [buildKneeProgram({ items })] });
  fireEvent.press(screen.getByLabelText("Program"));
});

it("lists items that are not scheduled today", async () => {
  expect(await screen.findByText("Right side · Mon")).toBeOnTheScreen();
});

it("opens the program's PDF", async () => {
  await pressButton("Print or share as PDF");

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "ProgramPdf",
    params: { patientId: "patient-record", programId: "program" },
  });
});

describe("an opened item", () => {
  it.each(["Lower slowly.", "Lift your hips."])(
    "shows the text %s",
    async (text) => {
      await pressButton(/Glute bridge/);

      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  );

  it("counts a round that was done without the player", async () => {
    await pressButton(/Glute bridge/);

    await pressButton("Mark 1 of 2 as done");

    expect(screen.getByText("1 of 2 today")).toBeOnTheScreen();
  });

  it("cannot be started when it is not scheduled today", async () => {
    await pressButton(/Leg raise/);

    expect(screen.getByText("Not scheduled today")).toBeOnTheScreen();
    expect(screen.queryByText("Start this exercise")).toBeNull();
  });

  it("says when the therapist has removed it", async () => {
    await pressButton(/Leg raise/);

    await publishPrograms([buildKneeProgram({ version: 2, items: [BRIDGE] })]);

    expect(
      screen.getByText("This exercise is no longer in your program")
    ).toBeOnTheScreen();
  });
});
