import { screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";

import { hasVoice, speakUtterances } from "@/device/speech";
import { setAppState } from "@test/app-state";
import { pressButton } from "@test/controls";
import {
  advanceSeconds,
  BRIDGE,
  buildKneeProgram,
  LEG_RAISE,
  publishPrograms,
  renderToday,
  setLocalTime,
} from "@test/patient-app";

jest.mock("@/device/speech");
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");

const HOLD_ITEMS = [{ ...BRIDGE, holdSec: 10 }];
const SINGLE_SET_ITEMS = [
  { ...BRIDGE, sets: 1 },
  { ...LEG_RAISE, sets: 1 },
];

async function openPlayer(items, options = {}) {
  const requests = await renderToday({
    programs: [buildKneeProgram({ items })],
    ...options,
  });
  await pressButton("Start exercises");
  return requests;
}

/** Leaves 7 seconds of the first hold. */
async function startHold() {
  await openPlayer(HOLD_ITEMS);
  await pressButton("Start");
  await advanceSeconds(8);
}

beforeEach(() => {
  jest.clearAllMocks();
  hasVoice.mockResolvedValue(true);
});

describe("during a hold", () => {
  beforeEach(startHold);

  it("counts down", () => {
    expect(screen.getByRole("timer")).toHaveTextContent("Hold0:07");
  });

  it("speaks the cue", () => {
    expect(speakUtterances).toHaveBeenLastCalledWith([
      { text: "Hold", language: "en" },
    ]);
  });

  it("vibrates", () => {
    expect(impactAsync).toHaveBeenLastCalledWith("heavy");
  });

  it("keeps the screen awake", () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it.each(["inactive", "background"])(
    "pauses while the app is %s",
    async (appState) => {
      await setAppState(appState);
      await advanceSeconds(10);
      await setAppState("active");

      expect(screen.getByRole("timer")).toHaveTextContent("HoldPaused0:07");
    }
  );

  it("waits in the bar above the tabs when minimized", async () => {
    await pressButton("Minimize the player");
    await advanceSeconds(10);

    await pressButton("Resume Glute bridge");

    expect(screen.getByRole("timer")).toHaveTextContent("HoldPaused0:07");
  });

  it("can be stopped from the bar", async () => {
    await pressButton("Minimize the player");

    await pressButton("Stop the exercises");

    expect(screen.queryByLabelText("Resume Glute bridge")).toBeNull();
  });

  it("pauses to read the steps aloud", async () => {
    await pressButton("Read aloud");
    await advanceSeconds(10);

    expect(speakUtterances.mock.lastCall[0]).toEqual([
      { text: "Lie on your back.", language: "en" },
      { text: "Lift your hips.", language: "en" },
    ]);
  });

  it("takes the dosage that the therapist saves meanwhile", async () => {
    await publishPrograms([
      buildKneeProgram({ version: 2, items: [{ ...BRIDGE, holdSec: 3 }] }),
    ]);

    expect(screen.getByRole("timer")).toHaveTextContent(/^Hold for.*0:03$/);
  });

  it("returns to Today when it was left open overnight", async () => {
    await setAppState("background");
    await setLocalTime("2027-01-09T08:00");
    await setAppState("active");

    expect(screen.getByText("Saturday 9 January")).toBeOnTheScreen();
  });
});

describe("finishing exercises", () => {
  it("completes one round of an item", async () => {
    await openPlayer([{ ...BRIDGE, sets: 1, perDay: 2 }]);

    await pressButton("Set done");
    await pressButton("Back to Today");

    expect(screen.getByText("1 of 2 today")).toBeOnTheScreen();
  });

  it("leaves a skipped item unchecked", async () => {
    await openPlayer(SINGLE_SET_ITEMS);

    await pressButton("Skip this exercise");
    await pressButton("Set done");

    expect(
      screen.getByText("1 exercise is left for later today.")
    ).toBeOnTheScreen();
  });

  it("opens the feedback sheet after the day's last round", async () => {
    await openPlayer(SINGLE_SET_ITEMS);

    await pressButton("Set done");
    await advanceSeconds(2);
    await pressButton("Set done");

    expect(screen.getByText("How did today go?")).toBeOnTheScreen();
  });

  it("files exercises from 23:53 to 00:04 under the first date", async () => {
    await openPlayer(SINGLE_SET_ITEMS, { now: "2027-01-08T23:53" });
    await pressButton("Set done");
    await setLocalTime("2027-01-09T00:04");

    await pressButton("Set done");

    expect(screen.getByLabelText("How did yesterday go?")).toHaveTextContent(
      /2 of 2 exercises done/
    );
  });
});

it("starts from any one exercise", async () => {
  await renderToday();
  await pressButton(/Leg raise/);

  await pressButton("Start this exercise");

  expect(screen.getByText("Exercise 2 of 2")).toBeOnTheScreen();
});

it("speaks no cue when muted", async () => {
  await openPlayer(HOLD_ITEMS);
  await pressButton("Mute spoken cues");
  speakUtterances.mockClear();

  await pressButton("Start");

  expect(speakUtterances).not.toHaveBeenCalled();
});

it("stays silent and says why when the phone has no voice", async () => {
  hasVoice.mockResolvedValue(false);

  await startHold();

  expect(speakUtterances).not.toHaveBeenCalled();
  expect(screen.getByText(/This phone has no English voice/)).toBeOnTheScreen();
});
