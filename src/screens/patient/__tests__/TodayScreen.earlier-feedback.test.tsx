import { fireEventAsync, screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@test/controls";
import { buildProgramItem, PATIENT_ID } from "@test/factories";
import { openSheet, sendScores } from "@test/feedback-sheet";
import { buildErrorResponse, mockRoute } from "@test/mock-server";
import {
  advanceSeconds,
  BRIDGE,
  buildKneeProgram,
  LEG_RAISE,
  publishPrograms,
  renderToday,
  setLocalTime,
  toggleItem,
} from "@test/patient-app";

const SENT_FEEDBACK = {
  id: "sent",
  patientId: PATIENT_ID,
  date: "2027-01-08",
  programId: "program",
  programVersion: 1,
  completedItemIds: ["bridge"],
  pain: 4,
  difficulty: 3,
  comment: "Sore",
  submittedAt: new Date("2027-01-08T08:00").toISOString(),
};

const EDITED_PROGRAM = buildKneeProgram({
  version: 2,
  items: [BRIDGE, LEG_RAISE, buildProgramItem()],
});

describe("after feedback was sent", () => {
  const feedbackEntries = [SENT_FEEDBACK];

  it("shows its checks on a new phone", async () => {
    await renderToday({ feedbackEntries });

    expect(
      screen.getByRole("checkbox", { name: "Glute bridge" })
    ).toBeChecked();
  });

  it.each([
    ["checked", "Leg raise", ["bridge", "leg-raise"]],
    ["unchecked", "Glute bridge", []],
  ])(
    "sends a replacement with the same scores when an item is %s",
    async (_description, name, completedItemIds) => {
      const requests = await renderToday({ feedbackEntries });

      await toggleItem(name);
      await advanceSeconds(1);

      expect(requests).toMatchObject([
        { body: { completedItemIds, pain: 4, difficulty: 3, comment: "Sore" } },
      ]);
    }
  );

  it("gives each replacement a new id", async () => {
    const requests = await renderToday({ feedbackEntries });

    await toggleItem("Leg raise");
    await toggleItem("Leg raise");
    await advanceSeconds(1);

    expect(
      new Set(["sent", requests[0].body.id, requests[1].body.id]).size
    ).toBe(3);
  });

  it("sends nothing when the therapist edits the program", async () => {
    const requests = await renderToday({ feedbackEntries });

    await publishPrograms([EDITED_PROGRAM]);

    expect(requests).toEqual([]);
  });

  it("keeps the revision and the completed items when only the scores change", async () => {
    const requests = await renderToday({
      programs: [EDITED_PROGRAM],
      feedbackEntries,
    });
    await pressButton("Edit feedback");

    await sendScores();

    expect(requests[0].body).toMatchObject({
      programVersion: 1,
      completedItemIds: ["bridge"],
      pain: 0,
    });
  });

  it("does not repeat a replacement that the server ignores", async () => {
    await renderToday({ feedbackEntries });
    const requests = mockRoute("POST /feedback", SENT_FEEDBACK);

    await toggleItem("Leg raise");
    await advanceSeconds(5);

    expect(requests).toHaveLength(1);
  });

  it("does not repeat a refused replacement by itself", async () => {
    await renderToday({ feedbackEntries });
    const requests = mockRoute(
      "POST /feedback",
      buildErrorResponse(409, "feedback_closed")
    );

    await toggleItem("Leg raise");
    await advanceSeconds(5);

    expect(requests).toHaveLength(1);
  });
});

describe("after a refusal", () => {
  beforeEach(async () => {
    await renderToday();
    mockRoute(
      "POST /feedback",
      buildErrorResponse(400, "validation_error", {
        submittedAt: ["future_time"],
      })
    );
    await openSheet();
    await fillField("Comment", "Sore");
    await sendScores();
  });

  it("gives the reason", () => {
    expect(
      screen.getByText("Check your phone’s date and time.")
    ).toBeOnTheScreen();
  });

  it("offers the same answers for another attempt", async () => {
    await pressButton("Try again");

    expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Sore");
  });

  it("can be dismissed once its date has closed", async () => {
    await setLocalTime("2027-01-10T08:00");

    await fireEventAsync.press(
      screen.getAllByRole("button", { name: "Dismiss" })[0]
    );

    expect(screen.queryByText("Feedback for 8 January wasn’t sent")).toBeNull();
  });
});

describe("yesterday's checks", () => {
  it("are sent under their own date and revision", async () => {
    const requests = await renderToday();
    await toggleItem("Leg raise");
    await setLocalTime("2027-01-09T08:00");
    await publishPrograms([EDITED_PROGRAM]);
    await pressButton("Send");

    await sendScores();

    expect(requests[0].body).toMatchObject({
      date: "2027-01-08",
      programVersion: 1,
      completedItemIds: ["leg-raise"],
    });
  });

  it.each([
    ["that date has feedback", [SENT_FEEDBACK], "2027-01-09T08:00"],
    ["another day has passed", [], "2027-01-10T08:00"],
  ])("are not offered when %s", async (_description, feedbackEntries, time) => {
    await renderToday({ feedbackEntries });
    await toggleItem("Leg raise");

    await setLocalTime(time);

    expect(
      screen.queryByText("Send feedback so that your therapist knows.")
    ).toBeNull();
  });
});
