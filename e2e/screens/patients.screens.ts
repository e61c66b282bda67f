import {
  callApi,
  createTherapist,
  invitePatient,
  signInToDemo,
} from "../support/accounts";
import { openTab, pressButton, waitForText } from "../support/controls";
import { failRequests, stallRequests } from "../support/network";
import { captureScreen } from "../support/screen-capture";

const LONG_NAME = "Alexandria Montgomery-Featherstonehaugh de la Cruz";

async function openDemoPatients({ openApp }) {
  const page = await openApp(await signInToDemo("maryam"));
  return waitForText(page, "Layla");
}

async function openInvitedPatient({ openApp }, name = "Sam Test") {
  const therapist = await createTherapist();
  const patient = await invitePatient(therapist, {
    name,
    phone: "+971501234567",
  });
  const page = await openApp(therapist);
  await pressButton(page, name);
  return { page, therapist, patient };
}

captureScreen("patients", openDemoPatients);

captureScreen("patients-empty", async ({ openApp, t }) => {
  const page = await openApp(await createTherapist());
  return waitForText(page, t("patients.empty.all.title"));
});

captureScreen("patients-loading", async ({ openApp, t }) => {
  const page = await openApp(await createTherapist(), {
    beforeLaunch: (newPage) => stallRequests(newPage, "/patient-summaries*"),
  });
  return waitForText(page, t("patients.groups.toReview"));
});

captureScreen("patients-error", async ({ openApp, t }) => {
  const page = await openApp(await createTherapist(), {
    beforeLaunch: (newPage) => failRequests(newPage, "/patient-summaries*"),
  });
  return waitForText(page, t("common.loadError.title"));
});

captureScreen("patients-offline-no-match", async (fixtures) => {
  const page = await openDemoPatients(fixtures);
  await page.context().setOffline(true);
  await page.getByRole("searchbox").fill("Zzz");
  return page;
});

captureScreen("invite-form-errors", async ({ openApp, t }) => {
  const page = await openApp(await createTherapist());
  await pressButton(page, t("patients.invitePatient"));
  await pressButton(page, t("patients.form.create"));
  return page;
});

captureScreen("invite-code", async (fixtures) => {
  const { page } = await openInvitedPatient(fixtures);
  await pressButton(page, fixtures.t("patients.invite.show"));
  return page;
});

captureScreen("invite-revoked", async (fixtures) => {
  const { page, therapist, patient } = await openInvitedPatient(
    fixtures,
    LONG_NAME
  );
  await pressButton(page, fixtures.t("patients.invite.show"));
  await callApi(therapist, `DELETE /patients/${patient.id}/invite`);
  return waitForText(page, fixtures.t("patients.invite.revoked"));
});

captureScreen("patient-profile", async (fixtures) => {
  const page = await openDemoPatients(fixtures);
  await pressButton(page, "Omar");
  await openTab(page, fixtures.t("patients.tabs.profile"));
  return waitForText(page, fixtures.t("patients.profile.signInId"));
});

captureScreen("patient-edit", async (fixtures) => {
  const { page } = await openInvitedPatient(fixtures, LONG_NAME);
  await openTab(page, fixtures.t("patients.tabs.profile"));
  await pressButton(page, fixtures.t("patients.profile.edit"));
  return waitForText(page, fixtures.t("patients.form.emailHint"));
});

captureScreen("patient-profile-archived", async (fixtures) => {
  const { page, therapist, patient } = await openInvitedPatient(
    fixtures,
    LONG_NAME
  );
  await openTab(page, fixtures.t("patients.tabs.profile"));
  await callApi(therapist, `POST /patients/${patient.id}/archive`);
  return waitForText(page, fixtures.t("patients.profile.restore"));
});

captureScreen("review-settings", async ({ openApp, t }) => {
  const page = await openApp(await createTherapist());
  await openTab(page, t("navigation.settings"));
  await pressButton(page, t("settings.reviewThresholds"));
  return page;
});
