import { callApi, createTherapist } from "./support/accounts";
import { fillField, openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { CODE_PATTERN } from "./support/onboarding";

async function openClinic(page) {
  await openTab(page, "Settings");
  await pressButton(page, "Clinic");
  return page;
}

test("a colleague joins with the admin's code", async ({ openApp }) => {
  const adminPage = await openClinic(
    await openApp(await createTherapist({ clinicName: "Harbour Physio" }))
  );
  await pressButton(adminPage, "Invite a colleague");
  const code = await adminPage.getByText(CODE_PATTERN).innerText();
  const page = await openClinic(
    await openApp(await createTherapist({ displayName: "James Carter" }))
  );

  await pressButton(page, "Join with a code");
  await fillField(page, "Clinic code", code);
  await pressButton(page, "Join clinic");

  await expect(
    page.getByRole("heading", { name: "Harbour Physio" })
  ).toBeVisible();
});

test("a therapist leaves the clinic", async ({ openApp }) => {
  const { code } = await callApi(
    await createTherapist({ clinicName: "Harbour Physio" }),
    "POST /clinic/invites"
  );
  const page = await openClinic(
    await openApp(await createTherapist({ clinicCode: code }))
  );

  await pressButton(page, "Leave clinic");
  await pressButton(page.getByRole("alertdialog"), "Leave clinic");

  await expect(
    page.getByRole("button", { name: "Join with a code" })
  ).toBeVisible();
});
