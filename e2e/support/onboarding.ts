import { randomUUID } from "node:crypto";

import { PASSWORD } from "./accounts";
import { fillField, pressButton } from "./controls";

const CODE_PATTERN = /^[A-Z0-9]{4} [A-Z0-9]{4}$/;

async function signUpAsTherapist(page) {
  await pressButton(page, "I’m a therapist");
  await fillField(page, "Email", `${randomUUID()}@example.com`);
  await fillField(page, "Password", PASSWORD);
  await pressButton(page, "Create account");
  await fillField(page, "Full name", "Maya Collins");
  await fillField(page, "Profession", "Physiotherapist");
  await fillField(page, "Clinic name", "Harbour Physio");
  await pressButton(page, "Continue");
}

async function submitInviteForm(page, name) {
  await pressButton(page, "Invite patient");
  await fillField(page, "Full name", name);
  await pressButton(page, "Date of birth");
  await page.locator("input[type=date]").fill("1961-03-14");
  await pressButton(page, "Done");
  await pressButton(page, "Create invite");
}

async function readShownCode(page) {
  await page.getByRole("img", { name: "QR code" }).waitFor();
  return page.getByText(CODE_PATTERN).last().textContent();
}

async function joinWithCode(page, code, password = PASSWORD) {
  await pressButton(page, "I have an invite code");
  await fillField(page, "Invite code", code);
  await fillField(page, "Password", password);
  await pressButton(page, "Join");
}

export {
  CODE_PATTERN,
  joinWithCode,
  readShownCode,
  signUpAsTherapist,
  submitInviteForm,
};
