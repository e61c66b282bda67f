import { randomUUID } from "node:crypto";

import {
  callApi,
  createPatient,
  createTherapist,
  invitePatient,
  PASSWORD,
} from "./support/accounts";
import { fillField, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { expireInvite } from "./support/invites";
import { joinWithCode, signUpAsTherapist } from "./support/onboarding";
import { assignProgram } from "./support/programs";

const NO_PROGRAM_TEXT = "Your therapist hasn’t assigned a program yet";

test("a new therapist signs up, completes the profile and sees no patients", async ({
  openApp,
}) => {
  const page = await openApp();

  await signUpAsTherapist(page);

  await expect(page.getByText("No patients yet")).toBeVisible();
});

test("a patient joins with a code and becomes active", async ({ openApp }) => {
  const therapist = await createTherapist();
  const patient = await invitePatient(therapist);
  const page = await openApp();

  await joinWithCode(page, ` ${patient.invite.code.toLowerCase()} `);

  await expect(page.getByText(NO_PROGRAM_TEXT)).toBeVisible();
  expect(await callApi(therapist, `GET /patients/${patient.id}`)).toMatchObject(
    { status: "active" }
  );
});

test("an expired code is refused", async ({ openApp }) => {
  const { invite } = await invitePatient(await createTherapist());
  expireInvite(invite.code);
  const page = await openApp();

  await joinWithCode(page, invite.code);

  await expect(page.getByText("This code is no longer valid.")).toBeVisible();
});

test("a join link fills in its code", async ({ openApp }) => {
  const page = await openApp(null, { path: "/join?code=7K3M9QXA" });

  await expect(page.getByRole("textbox", { name: "Invite code" })).toHaveValue(
    "7K3M9QXA"
  );
});

test("repeating a join whose response was lost signs the patient in", async ({
  openApp,
}) => {
  const { invite } = await invitePatient(await createTherapist());
  const email = `${randomUUID()}@example.com`;
  await callApi(null, "POST /invites/redeem", {
    code: invite.code,
    password: PASSWORD,
    email,
  });
  const page = await openApp(null, { path: `/join?code=${invite.code}` });

  await fillField(page, "Password", PASSWORD);
  await fillField(page, "Email", email);
  await pressButton(page, "Join");

  await expect(page.getByText(NO_PROGRAM_TEXT)).toBeVisible();
});

test("a new code recovers a patient's account with its program", async ({
  openApp,
}) => {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist);
  await assignProgram(therapist, patient);
  const { code } = await callApi(
    therapist,
    `POST /patients/${patient.id}/invite`
  );
  const page = await openApp();

  await joinWithCode(page, code, "another-long-password");

  await expect(page.getByText("Straight leg raise")).toBeVisible();
});
