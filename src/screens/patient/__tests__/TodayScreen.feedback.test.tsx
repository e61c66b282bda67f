import {
  act,
  fireEventAsync,
  screen,
  within,
} from "@testing-library/react-native";

import { setHasNetwork } from "@/api/connection";
import { fillField, pressButton } from "@test/controls";
import { buildProgramItem, PATIENT_ID } from "@test/factories";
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

const PAIN_LABEL = "Pain during the exercises";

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

function getScore(label, name) {
  return within(screen.getByLabelText(label)).getByRole("radio", { name });
}

async function chooseScore(label, name) {
  await fireEventAsync.press(getScore(label, name));
}

async function sendScores() {
  await chooseScore(PAIN_LABEL, "0");
  await chooseScore("Difficulty", "2");
  await pressButton("Send feedback");
  await advanceSeconds(1);
}

function openSheet() {
  return pressButton("Submit today’s feedback");
}

describe("the feedback sheet", () => {
  it("sends the checks, the scores and the comment", async () => {
    const requests = await renderToday();
    await toggleItem("Leg raise");
    await openSheet();
    await fillField("Comment", " Stiff at first ");

    await sendScores();

    expect(requests.map(({ body }) => body)).toEqual([
      {
        id: expect.any(String),
        date: "2027-01-08",
        programId: "program",
        programVersion: 1,
        completedItemIds: ["leg-raise"],
        pain: 0,
        difficulty: 2,
        comment: "Stiff at first",
        submittedAt: expect.stringMatching(
          /^2027-01-08T09:00:\d\d\.\d{3}[+-]\d\d:\d\d$/
        ),
      },
    ]);
  });

  it("accepts feedback with no completed item", async () => {
    await renderToday();
    await openSheet();

    await sendScores();

    expect(screen.getByText("Feedback sent")).toBeOnTheScreen();
  });

  it("preselects no score", async () => {
    await renderToday();

    await openSheet();

    expect(screen.getAllByRole("radio", { checked: false })).toHaveLength(16);
  });

  it("asks for a missing score", async () => {
    await renderToday();
    await openSheet();
    await chooseScore(PAIN_LABEL, "3");

    await pressButton("Send feedback");

    expect(screen.getByText("Choose from 1 to 5.")).toBeOnTheScreen();
  });

  it("names the limit of a comment that is too long", async () => {
    await renderToday();
    await openSheet();
    await fillField("Comment", "a".repeat(4001));

    await sendScores();

    expect(
      screen.getByText(/The limit is 4,?000 characters/)
    ).toBeOnTheScreen();
  });

  it("keeps the answers when it is closed and reopened", async () => {
    await renderToday();
    await openSheet();
    await chooseScore(PAIN_LABEL, "7");
    await fillField("Comment", "Sore after the stairs");

    await pressButton("Close");
    await openSheet();

    expect(getScore(PAIN_LABEL, "7")).toBeChecked();
    expect(screen.getByLabelText("Comment")).toHaveDisplayValue(
      "Sore after the stairs"
    );
  });

  it("sends pain 2 as 2 in the Arabic layout", async () => {
    const requests = await renderToday({ language: "ar" });
    await pressButton("إرسال تقييم اليوم");
    await chooseScore("الألم أثناء التمارين", "2");
    await chooseScore("الصعوبة", "1");

    await pressButton("إرسال التقييم");
    await advanceSeconds(1);

    expect(requests[0].body).toMatchObject({ pain: 2, difficulty: 1 });
  });

  it("keeps its date when midnight passes while it is open", async () => {
    const requests = await renderToday({ now: "2027-01-08T23:58" });
    await openSheet();
    await setLocalTime("2027-01-09T00:01");

    await sendScores();

    expect(requests[0].body.date).toBe("2027-01-08");
  });

  it("keeps its checks when a program with a later start arrives while it is open", async () => {
    const requests = await renderToday();
    await toggleItem("Leg raise");
    await openSheet();
    await publishPrograms([
      buildKneeProgram({ id: "new", startDate: "2027-01-11" }),
    ]);

    await sendScores();

    expect(requests[0].body).toMatchObject({
      programId: "program",
      completedItemIds: ["leg-raise"],
    });
  });

  it("saves the feedback for later when offline", async () => {
    await renderToday();
    await act(async () => setHasNetwork(false));
    await openSheet();

    await sendScores();

    expect(
      screen.getByText("It will be sent when you’re back online.")
    ).toBeOnTheScreen();
  });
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
