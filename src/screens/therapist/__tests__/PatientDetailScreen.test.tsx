import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@test/controls";
import { buildPatient, buildTherapistUser, PATIENT_ID } from "@test/factories";
import { buildErrorResponse, mockRoute } from "@test/mock-server";
import { renderApp } from "@test/render-app";

const ARCHIVED_PATIENT = buildPatient({
  status: "archived",
  archivedOn: "2020-02-01",
});

async function renderProfile(patient = buildPatient()) {
  mockRoute("GET /patients/{id}", patient);
  await renderApp({
    user: buildTherapistUser(),
    route: "PatientDetail",
    params: { patientId: PATIENT_ID, tab: "profile" },
  });
}

/** Answers `route` with `response`, and serves `patient` from then on. */
function mockPatientWrite(route, patient, response = patient) {
  return mockRoute(route, () => {
    mockRoute("GET /patients/{id}", patient);
    return response;
  });
}

it("shows the patient's sign-in ID", async () => {
  await renderProfile();

  expect(await screen.findByText("7K3M 9QXA")).toBeOnTheScreen();
});

it("saves edited details", async () => {
  const requests = mockPatientWrite(
    "PATCH /patients/{id}",
    buildPatient({ email: "sam@example.com" })
  );
  await renderProfile();
  await pressButton("Edit details");
  await fillField("Email", " Sam@Example.COM ");

  await pressButton("Save");
  await screen.findByText("sam@example.com");

  expect(requests[0].body).toMatchObject({
    name: "Sam Test",
    email: "sam@example.com",
  });
});

it("archives the patient after a confirmation", async () => {
  mockPatientWrite("POST /patients/{id}/archive", ARCHIVED_PATIENT);
  await renderProfile();

  await pressButton("Archive patient");
  await pressButton("Archive");

  expect(
    await screen.findByText(/Archived on 1 February 2020/)
  ).toBeOnTheScreen();
});

it("opens the programs of a restored patient", async () => {
  mockPatientWrite("POST /patients/{id}/restore", buildPatient());
  await renderProfile(ARCHIVED_PATIENT);

  await pressButton("Restore patient");

  expect(
    await screen.findByRole("tab", { name: "Programs", selected: true })
  ).toBeOnTheScreen();
});

it("offers a new code to a restored patient who never joined", async () => {
  mockPatientWrite(
    "POST /patients/{id}/restore",
    buildPatient({ status: "invited", userId: null })
  );
  await renderProfile(ARCHIVED_PATIENT);

  await pressButton("Restore patient");

  expect(
    await screen.findByRole("button", { name: "Create a new code" })
  ).toBeOnTheScreen();
});

it("issues a recovery code after a confirmation", async () => {
  const invite = {
    code: "2B4D6F8H",
    status: "pending",
    expiresAt: "2099-01-01T00:00:00Z",
  };
  mockPatientWrite(
    "POST /patients/{id}/invite",
    buildPatient({ invite }),
    invite
  );
  await renderProfile();

  await pressButton(/Recover access/);
  await pressButton("Create a new code");

  expect(
    await screen.findByText(/With this code, your patient sets a new password/)
  ).toBeOnTheScreen();
});

it("says when the patient has deleted their account", async () => {
  await renderProfile(buildErrorResponse(404, "not_found"));

  expect(
    await screen.findByText("This patient’s record no longer exists")
  ).toBeOnTheScreen();
});
