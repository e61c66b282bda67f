import {
  callApi,
  createPatient,
  createTherapist,
  signInToDemo,
} from "../support/accounts";
import { openTab, pressButton } from "../support/controls";
import { blockServer, failRequests, stallRequests } from "../support/network";
import { captureScreen } from "../support/screen-capture";

const LONG_PROFILE = {
  displayName: "Abdulrahman bin Mohammed Al-Qahtani",
  profession: "Senior musculoskeletal and sports physiotherapist",
  clinicName: "مركز الواحة التخصصي للعلاج الطبيعي وإعادة التأهيل",
  providerId: "PT-10234",
};

async function openSettings({ openApp, t }, account, options?) {
  const page = await openApp(account, options);
  await openTab(page, t("navigation.settings"));
  return page;
}

async function openClinic(context, account, options?) {
  const page = await openSettings(context, account, options);
  await pressButton(page, context.t("clinic.title"));
  return page;
}

captureScreen("settings-therapist", async (context) =>
  openSettings(context, await signInToDemo("maryam"))
);

captureScreen("settings-patient", async (context) =>
  openSettings(context, await createPatient(await createTherapist()))
);

captureScreen("settings-long-text", async (context) =>
  openSettings(context, await createTherapist(LONG_PROFILE))
);

captureScreen("settings-disclaimer", async (context) => {
  const page = await openSettings(context, await signInToDemo("noura"));
  await page.getByText(context.t("common.disclaimer")).scrollIntoViewIfNeeded();
  return page;
});

captureScreen("settings-sign-out", async (context) => {
  const page = await openSettings(context, await signInToDemo("layla"));
  await pressButton(page, context.t("account.signOut.action"));
  return page;
});

captureScreen("account-confirm-email", async (context) => {
  const page = await openSettings(context, await createTherapist());
  await pressButton(page, context.t("account.email.enterCode"));
  return page;
});

captureScreen("account-edit-profile", async (context) => {
  const page = await openSettings(context, await signInToDemo("maryam"));
  await pressButton(page, context.t("account.profile.editTitle"));
  return page;
});

captureScreen("account-change-email", async (context) => {
  const page = await openSettings(context, await signInToDemo("maryam"));
  await pressButton(page, "maryam@muruna.test");
  return page;
});

captureScreen("account-change-password", async (context) => {
  const page = await openSettings(context, await signInToDemo("maryam"));
  await pressButton(page, context.t("account.password.title"));
  return page;
});

captureScreen("account-delete", async (context) => {
  const page = await openSettings(context, await signInToDemo("maryam"));
  await pressButton(page, context.t("account.deletion.title"));
  await page.getByText(context.t("account.deletion.warning")).waitFor();
  return page;
});

captureScreen("access-ended", async ({ openApp, t }) => {
  const page = await openApp(await signInToDemo("tom"));
  await page
    .getByRole("heading", { name: t("account.accessEnded.title") })
    .waitFor();
  return page;
});

captureScreen("clinic-admin", async (context) => {
  const page = await openClinic(context, await signInToDemo("maryam"));
  await page.getByText(context.t("clinic.exercises.title")).waitFor();
  return page;
});

captureScreen("clinic-exercise-sharing", async (context) => {
  const admin = await createTherapist({ clinicName: "Harbour Physio" });
  await callApi(admin, "POST /exercises", {
    nameEn: "Supported knee bend with a towel roll and a resistance band",
    bodyRegion: "knee",
  });
  await callApi(admin, "POST /exercises", {
    nameEn: "Pool walk",
    nameAr: "المشي في المسبح",
    bodyRegion: "whole_body",
  });
  const page = await openClinic(context, admin);
  await page.getByRole("switch").last().click();
  return page;
});

captureScreen("clinic-member-long-text", async (context) => {
  const { code } = await callApi(
    await createTherapist(LONG_PROFILE),
    "POST /clinic/invites"
  );
  return openClinic(context, await createTherapist({ clinicCode: code }));
});

captureScreen("clinic-colleague-actions", async (context) => {
  const page = await openClinic(context, await signInToDemo("maryam"));
  await pressButton(page, "James");
  return page;
});

captureScreen("clinic-invite", async (context) => {
  const page = await openClinic(
    context,
    await createTherapist({ clinicName: "Harbour Physio" })
  );
  await pressButton(page, context.t("clinic.invite.action"));
  await page.getByRole("dialog").waitFor();
  return page;
});

captureScreen("clinic-empty", async (context) =>
  openClinic(context, await createTherapist())
);

captureScreen("clinic-loading", async (context) =>
  openClinic(context, await signInToDemo("james"), {
    beforeLaunch: (page) => stallRequests(page, "/clinic"),
  })
);

captureScreen("clinic-error", async (context) => {
  const page = await openClinic(context, await signInToDemo("james"), {
    beforeLaunch: (newPage) => failRequests(newPage, "/clinic"),
  });
  await page.getByText(context.t("common.loadError.title")).waitFor();
  return page;
});

captureScreen("clinic-offline", async (context) => {
  const page = await openSettings(context, await signInToDemo("james"));
  await blockServer(page);
  await pressButton(page, context.t("clinic.title"));
  await page
    .getByRole("heading", { name: context.t("common.notCached.title") })
    .waitFor();
  return page;
});
