import { addExercise } from "./support/builder";
import { openTab, pressButton } from "./support/controls";
import { sendScores } from "./support/feedback-sheet";
import { expect, test } from "./support/fixtures";
import {
  joinWithCode,
  readShownCode,
  signUpAsTherapist,
  submitInviteForm,
} from "./support/onboarding";

test("a new therapist gets from sign-up to a patient's adherence through the screens alone", async ({
  openApp,
}) => {
  test.slow();
  const therapistPage = await openApp();
  const patientPage = await openApp();

  const code = await test.step("sign up and invite", async () => {
    await signUpAsTherapist(therapistPage);
    await submitInviteForm(therapistPage, "Sam Test");
    return readShownCode(therapistPage);
  });

  await test.step("build and assign", async () => {
    await pressButton(therapistPage, "Build their program");
    await pressButton(therapistPage, "Add exercises");
    await addExercise(therapistPage, "Straight leg raise");
    await addExercise(therapistPage, "Glute bridge");
    await pressButton(therapistPage, "Review");
    await pressButton(therapistPage, "Assign");
  });

  await test.step("join and send feedback", async () => {
    await joinWithCode(patientPage, code);
    await patientPage.getByRole("checkbox", { name: "Glute bridge" }).click();
    await pressButton(patientPage, "Submit today’s feedback");
    await sendScores(patientPage);
  });

  await openTab(therapistPage, "Progress");
  await expect(therapistPage.getByLabel("Today: 50%")).toBeVisible();
});
