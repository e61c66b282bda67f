import { randomUUID } from "node:crypto";

import { callApi, PASSWORD } from "../support/accounts";
import { fillField, pressButton } from "../support/controls";
import { blockServer } from "../support/network";
import { captureScreen } from "../support/screen-capture";

async function signUp() {
  const email = `${randomUUID()}@example.com`;
  return {
    tokens: await callApi(null, "POST /auth/signup", {
      email,
      password: PASSWORD,
    }),
  };
}

captureScreen("welcome", async ({ openApp, t }) => {
  const page = await openApp();
  await page.getByText(t("auth.welcome.title")).waitFor();
  return page;
});

captureScreen("sign-up-errors", async ({ openApp, t }) => {
  const page = await openApp();
  await pressButton(page, t("auth.welcome.therapist"));
  await fillField(page, t("auth.email"), "maryam@clinic");
  await fillField(page, t("auth.password"), "short");
  await pressButton(page, t("auth.signUp.submit"));
  return page;
});

captureScreen("sign-in-unreachable", async ({ openApp, t }) => {
  const page = await openApp(null, { beforeLaunch: blockServer });
  await pressButton(page, t("auth.signIn.submit"));
  await fillField(page, t("auth.signIn.identifier"), "7K3M 9QXA");
  await fillField(page, t("auth.password"), PASSWORD);
  await pressButton(page, t("auth.signIn.submit"));
  return page;
});

captureScreen("sign-in-expired", async ({ openApp, t }) => {
  const account = await signUp();
  await callApi(null, "POST /auth/signout", {
    refresh: account.tokens.refresh,
  });
  const page = await openApp(account);
  await page.getByText(t("auth.signIn.expired")).waitFor();
  return page;
});

captureScreen("join", async ({ openApp, t }) => {
  const page = await openApp();
  await pressButton(page, t("auth.welcome.patient"));
  await fillField(page, t("auth.join.code"), "7K3M 9QXA");
  return page;
});

captureScreen("reset-request", async ({ openApp, t }) => {
  const page = await openApp();
  await pressButton(page, t("auth.signIn.submit"));
  await pressButton(page, t("auth.signIn.forgotPassword"));
  return page;
});

captureScreen("reset-confirmation", async ({ openApp, t }) => {
  const page = await openApp();
  await pressButton(page, t("auth.signIn.submit"));
  await pressButton(page, t("auth.signIn.forgotPassword"));
  await fillField(page, t("auth.email"), "1961sam@example.com");
  await pressButton(page, t("auth.reset.sendCode"));
  await page.getByText(t("auth.reset.codeTitle")).waitFor();
  return page;
});

captureScreen("profile-setup", async ({ openApp, t }) => {
  const page = await openApp(await signUp());
  await fillField(page, t("account.profile.name"), "مريم العتيبي");
  return page;
});

captureScreen("profile-setup-lookup", async ({ openApp, t }) => {
  const page = await openApp(await signUp());
  await fillField(page, t("account.profile.providerId"), "PT-10234");
  await pressButton(page, t("account.profile.lookUp"));
  await page.getByText("Maya Collins").waitFor();
  await page
    .getByRole("radio", { name: t("account.profile.joinClinic") })
    .click();
  await page.getByRole("radio", { name: "English" }).scrollIntoViewIfNeeded();
  return page;
});
