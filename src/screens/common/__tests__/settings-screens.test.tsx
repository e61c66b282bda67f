import { fireEvent, screen } from "@testing-library/react-native";

import { getTokens } from "@/api/tokens";
import { getDevice } from "@/device/services";
import { fillField, pressButton, pressControl } from "@test/controls";
import {
  buildPatientUser,
  buildTherapistUser,
  buildTokens,
  PATIENT_USER_ID,
  THERAPIST_ID,
} from "@test/factories";
import { buildErrorResponse, mockRoute } from "@test/mock-server";
import {
  enqueuePayloads,
  forceSignOut,
  openSignedInAccount,
} from "@test/outbox";
import { renderApp } from "@test/render-app";

function renderPatientSettings(overrides = {}) {
  return renderApp({
    user: buildPatientUser(overrides),
    route: "PatientTabs",
    params: { screen: "Settings" },
  });
}

describe("Settings", () => {
  it.each([
    ["the disclaimer", /does not give medical diagnoses or treatment advice/],
    ["a patient's sign-in ID", "7K3M 9QXA"],
  ])("shows %s", async (_description, expectedText) => {
    await renderPatientSettings();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("leads from message emails to Add email when there is no address", async () => {
    await renderPatientSettings();

    await pressButton(/Message emails/);

    expect(await screen.findByText("Add email")).toBeOnTheScreen();
  });

  it("turns message emails off", async () => {
    const requests = mockRoute("PATCH /me", ({ body }) =>
      buildPatientUser(body)
    );
    await renderPatientSettings({ email: "sam@example.com" });

    await pressControl("switch", "Message emails");

    expect(requests[0].body).toEqual({ messageEmailsEnabled: false });
  });

  it("turns the message emails switch back when saving fails", async () => {
    mockRoute("PATCH /me", buildErrorResponse(403, "permission_denied"));
    await renderPatientSettings({ email: "sam@example.com" });

    await pressControl("switch", "Message emails");

    await screen.findByText(/isn’t allowed/);
    expect(
      await screen.findByRole("switch", { checked: true })
    ).toBeOnTheScreen();
  });

  it("warns about unsent feedback before signing out", async () => {
    const account = await openSignedInAccount(PATIENT_USER_ID);
    enqueuePayloads(account, {
      kind: "feedback",
      request: { id: "queued", date: "2020-01-02", completedItemIds: [] },
    });
    await forceSignOut(account);
    await renderPatientSettings();

    fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

    expect(
      screen.getByText(/1 message or feedback entry hasn’t been sent/)
    ).toBeOnTheScreen();
  });

  it("shares the data export as a JSON file", async () => {
    mockRoute("GET /me/export", { messages: [{ body: "شكرًا" }] });
    await renderPatientSettings();

    await pressButton(/Export my data/);

    const [path] = getDevice().sharing.shareFile.mock.lastCall;
    expect(JSON.parse(getDevice().fileStorage.files.get(path))).toEqual({
      messages: [{ body: "شكرًا" }],
    });
  });
});

it("asks before leaving an edited profile", async () => {
  await renderApp({ user: buildTherapistUser(), route: "EditProfile" });
  await fillField("Profession", "Hand therapist");

  await pressButton("Back");

  expect(
    await screen.findByRole("heading", { name: "Discard your changes?" })
  ).toBeOnTheScreen();
});

it("leaves a saved profile without asking", async () => {
  mockRoute("PATCH /me", ({ body }) => buildPatientUser(body));
  await renderPatientSettings();
  await pressButton("Edit profile");
  await fillField("Full name", "Samuel Test");

  await pressButton("Save");

  expect(await screen.findByText("Samuel Test")).toBeOnTheScreen();
});

it("keeps this phone signed in with the tokens of a new password", async () => {
  const newTokens = buildTokens(THERAPIST_ID);
  mockRoute("POST /auth/refresh", buildTokens(THERAPIST_ID));
  mockRoute("POST /me/password", newTokens);
  await renderApp({ user: buildTherapistUser(), route: "ChangePassword" });
  await fillField("Current password", "old-password");
  await fillField("New password", "new-password");

  await pressButton("Save");

  await screen.findByText("Password changed");
  expect(getTokens()).toEqual(newTokens);
});

describe("Delete account", () => {
  async function requestDeletion() {
    mockRoute("GET /me/deletion-summary", { patientCount: 12 });
    mockRoute("POST /auth/refresh", buildTokens(THERAPIST_ID));
    await renderApp({ user: buildTherapistUser(), route: "DeleteAccount" });
    await fillField("Password", "correct-horse");
    await pressButton("Delete my account");
  }

  it("counts the patients in the confirmation", async () => {
    await requestDeletion();

    const [dialog] = await screen.findAllByLabelText("Delete your account?");
    expect(dialog).toHaveTextContent(/All 12 of your patients/);
  });

  it("deletes with the token of a fresh sign-in", async () => {
    const freshTokens = buildTokens(THERAPIST_ID);
    mockRoute("POST /auth/signin", freshTokens);
    const requests = mockRoute("DELETE /me");
    await requestDeletion();

    await pressButton("Delete permanently");

    await screen.findByText("Your account and its data have been deleted.");
    expect(requests[0].authorization).toBe(`Bearer ${freshTokens.access}`);
  });

  it("reports a wrong password beside its field", async () => {
    mockRoute(
      "POST /auth/signin",
      buildErrorResponse(401, "invalid_credentials")
    );
    await requestDeletion();

    await pressButton("Delete permanently");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /The password is incorrect/
    );
  });
});

it("returns a restored patient from Access ended to the tabs", async () => {
  await renderApp({ user: buildPatientUser({ patientStatus: "archived" }) });
  await screen.findByRole("button", { name: "Check again", busy: false });
  mockRoute("GET /me", buildPatientUser());

  await pressButton("Check again");

  expect(await screen.findByLabelText("Settings")).toBeOnTheScreen();
});
