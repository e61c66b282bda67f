import { createPatient, createTherapist } from "./support/accounts";
import { editProgram } from "./support/builder";
import { pressButton } from "./support/controls";
import { sendScores } from "./support/feedback-sheet";
import { expect, test } from "./support/fixtures";
import { blockServer } from "./support/network";
import { assignProgram } from "./support/programs";
import { restartApp } from "./support/storage";

let therapist;
let patient;

test.beforeEach(async () => {
  therapist = await createTherapist();
  patient = await createPatient(therapist);
});

function pressStart(page) {
  return page.getByRole("button", { name: "Start", exact: true }).click();
}

test("the player leads through sets, sides and holds to the feedback sheet", async ({
  openApp,
}) => {
  await assignProgram(therapist, patient, {
    items: [
      { name: "Straight leg raise", sets: 1, side: "both" },
      { name: "Glute bridge", sets: 1, reps: 1, holdSec: 1 },
    ],
  });
  const page = await openApp(patient);

  await pressButton(page, "Start exercises");
  await pressButton(page, "Set done");
  await pressButton(page, "Skip the wait");
  await pressButton(page, "Set done");
  await pressStart(page);
  await sendScores(page);

  await expect(page.getByText("All done for today")).toBeVisible();
  await expect(page.getByText("Feedback sent")).toBeVisible();
});

test("the player resumes paused after a restart without a connection", async ({
  openApp,
}) => {
  await assignProgram(therapist, patient, {
    items: [{ name: "Glute bridge", holdSec: 300 }],
  });
  const page = await openApp(patient);
  await pressButton(page, "Start exercises");
  await pressStart(page);
  await expect(page.getByRole("timer")).toContainText("4:5");
  await blockServer(page);

  await restartApp(page);
  await pressButton(page, "Resume Glute bridge");

  await expect(page.getByRole("timer")).toHaveText("HoldPaused5:00");
});

test("the player and Today follow an edit made during an exercise", async ({
  openApp,
}) => {
  const program = await assignProgram(therapist, patient, {
    items: [{ name: "Glute bridge" }],
  });
  const page = await openApp(patient);
  await pressButton(page, "Start exercises");
  await pressButton(page, "Set done");

  await editProgram(therapist, program, {
    items: [{ ...program.items[0], sets: 2, reps: 6 }],
  });

  await expect(page.getByRole("timer")).toContainText("× 6");
  await pressButton(page, "Minimize the player");
  await expect(page.getByText(/Glute bridge: .*2 sets of 6/)).toBeVisible();
});
