import { act, screen } from "@testing-library/react-native";

import { setHasNetwork } from "@/api/connection";
import { fillField, pressButton } from "@test/controls";
import {
  chooseScore,
  getScore,
  openSheet,
  PAIN_LABEL,
  sendScores,
} from "@test/feedback-sheet";
import {
  advanceSeconds,
  buildKneeProgram,
  publishPrograms,
  renderToday,
  setLocalTime,
  toggleItem,
} from "@test/patient-app";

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
