import {
  callApi,
  createPatient,
  createTherapist,
  invitePatient,
  PASSWORD,
} from "./support/accounts";
import { openTab, pressButton } from "./support/controls";
import { submitFeedback } from "./support/feedback";
import { expect, test } from "./support/fixtures";
import {
  CODE_PATTERN,
  readShownCode,
  submitInviteForm,
} from "./support/onboarding";
import { assignProgram } from "./support/programs";

let therapist;

test.beforeEach(async () => {
  therapist = await createTherapist();
});

async function createPatientWithFeedback(fields) {
  const patient = await createPatient(therapist);
  await submitFeedback(
    patient,
    await assignProgram(therapist, patient),
    fields
  );
  return patient;
}

function getPatientRow(page) {
  return page.getByRole("button", { name: "Sam Test" });
}

async function redeemShownCode(page) {
  const code = await readShownCode(page);
  await callApi(null, "POST /invites/redeem", { code, password: PASSWORD });
}

test("an invited patient gets an 8-character code and is listed as invited", async ({
  openApp,
}) => {
  const page = await openApp(therapist);

  await submitInviteForm(page, "Sam Test");

  await expect(page.getByText(CODE_PATTERN)).toBeVisible();
  await pressButton(page, "Close");
  await expect(getPatientRow(page)).toContainText("Invited");
});

test("a patient joins with the code that replaces a revoked one", async ({
  openApp,
}) => {
  await invitePatient(therapist);
  const page = await openApp(therapist);
  await getPatientRow(page).click();
  await pressButton(page, "Show the invite");
  await pressButton(page, "Revoke");
  await pressButton(page.getByRole("alertdialog"), "Revoke");
  await pressButton(page, "Create a new code");

  await redeemShownCode(page);

  await expect(page.getByText("Your patient has joined")).toBeVisible();
});

test("a patient recovers their account with a new code", async ({
  openApp,
}) => {
  await createPatient(therapist);
  const page = await openApp(therapist);
  await getPatientRow(page).click();
  await openTab(page, "Profile");
  await pressButton(page, "Recover access");
  await pressButton(page, "Create a new code");

  await redeemShownCode(page);

  await expect(page.getByText("Your patient is signed in again")).toBeVisible();
});

test("archiving ends the patient's access and keeps their history", async ({
  openApp,
}) => {
  const patient = await createPatientWithFeedback({
    comment: "Sore after the stairs",
  });
  const page = await openApp(therapist);
  await getPatientRow(page).click();
  await openTab(page, "Profile");

  await pressButton(page, "Archive patient");
  await pressButton(page.getByRole("alertdialog"), "Archive");

  await expect(
    page.getByRole("button", { name: "Restore patient" })
  ).toBeVisible();
  const patientPage = await openApp(patient);
  await expect(
    patientPage.getByRole("heading", { name: /access.*ended/i })
  ).toBeVisible();
  await openTab(page, "Progress");
  await expect(page.getByText("Sore after the stairs")).toBeVisible();
});

test("a pain flag clears once the therapist has opened its feedback", async ({
  openApp,
}) => {
  await createPatientWithFeedback({ pain: 8, comment: "Sharp on the stairs" });
  const page = await openApp(therapist);
  await expect(getPatientRow(page)).toContainText("Pain 8 today");

  await getPatientRow(page).click();
  await expect(page.getByText("Sharp on the stairs").first()).toBeInViewport();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await expect(getPatientRow(page)).not.toContainText("Pain 8");
});

test("Copy summary puts the period's figures on the clipboard", async ({
  openApp,
}) => {
  await createPatientWithFeedback();
  const page = await openApp(therapist);
  await getPatientRow(page).click();
  await openTab(page, "Progress");

  await pressButton(page, "Share progress");
  await pressButton(page, "Copy summary");

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("Adherence: 25%");
});
