import { readFile } from "node:fs/promises";

import {
  callApi,
  createPatient,
  createTherapist,
  PASSWORD,
} from "./support/accounts";
import { fillField, openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { readEmailedCode } from "./support/mail";
import { CODE_PATTERN } from "./support/onboarding";
import { assignProgram } from "./support/programs";

const NEW_PASSWORD = "another-long-password";

async function deleteAccount(page) {
  await openTab(page, "Settings");
  await pressButton(page, "Delete account");
  await fillField(page, "Password", PASSWORD);
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete permanently");
}

test("a patient signs out and back in with the sign-in ID", async ({
  openApp,
}) => {
  const patient = await createPatient(await createTherapist());
  const page = await openApp(patient);
  await openTab(page, "Settings");
  const signInId = await page.getByText(CODE_PATTERN).innerText();
  await pressButton(page, "Sign out");
  await pressButton(page.getByRole("alertdialog"), "Sign out");
  await page.getByText("Already have an account?").waitFor();

  await pressButton(page, "Sign in");
  await fillField(page, "Email or sign-in ID", signInId.toLowerCase());
  await fillField(page, "Password", PASSWORD);
  await pressButton(page, "Sign in");

  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
});

test("a therapist resets the password with an emailed code", async ({
  openApp,
}) => {
  const { email } = await createTherapist();
  const page = await openApp();
  await pressButton(page, "Sign in");
  await fillField(page, "Email or sign-in ID", email);
  await pressButton(page, "Forgot your password?");
  await pressButton(page, "Send code");

  await fillField(
    page,
    "Code from the email",
    await readEmailedCode(email, "Reset")
  );
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save and sign in");

  await expect(page.getByRole("tab", { name: "Patients" })).toBeVisible();
});

test("a patient adds an email and confirms it", async ({ openApp }) => {
  const patient = await createPatient(await createTherapist());
  const email = `${patient.id}@example.com`;
  const page = await openApp(patient);
  await openTab(page, "Settings");
  await pressButton(page, "Not added");
  await fillField(page, "New email", email);
  await fillField(page, "Current password", PASSWORD);
  await pressButton(page, "Save");

  await pressButton(page, "Enter code");
  await fillField(
    page,
    "Code from the email",
    await readEmailedCode(email, "Confirm")
  );
  await pressButton(page, "Confirm");

  await expect(page.getByText("Email confirmed")).toBeVisible();
  await expect(page.getByText("Confirm your email")).toHaveCount(0);
});

test("live updates continue after a password change", async ({ openApp }) => {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist);
  const page = await openApp(patient);
  await openTab(page, "Settings");
  await pressButton(page, "Change password");
  await fillField(page, "Current password", PASSWORD);
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save");
  await openTab(page, "Today");

  await assignProgram(therapist, patient);

  await expect(page.getByText("Straight leg raise")).toBeVisible();
});

test("an archived patient exports their data", async ({ openApp }) => {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist);
  await assignProgram(therapist, patient, { title: "Knee" });
  await callApi(therapist, `POST /patients/${patient.id}/archive`);
  const page = await openApp(patient);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export my data"),
  ]);

  const dataExport = JSON.parse(await readFile(await download.path(), "utf8"));
  expect(dataExport.programs).toMatchObject([{ title: "Knee" }]);
});

test("a therapist deletes the account", async ({ openApp }) => {
  const therapist = await createTherapist();
  const page = await openApp(therapist);
  await deleteAccount(page);

  await expect(
    page.getByText("Your account and its data have been deleted.")
  ).toBeVisible();
  await expect(callApi(therapist, "GET /me")).rejects.toThrow("status 401");
});

test("a patient without an email deletes the account", async ({ openApp }) => {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist);
  const page = await openApp(patient);
  await deleteAccount(page);

  await expect(
    page.getByText("Your account and its data have been deleted.")
  ).toBeVisible();
  await expect(
    callApi(therapist, `GET /patients/${patient.id}`)
  ).rejects.toThrow("status 404");
});
