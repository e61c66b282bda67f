import { screen, waitFor, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { getDevice } from "@/device/services";
import { fillField, pickDate, pressButton } from "@test/controls";
import { buildPatient, buildTherapistUser, PATIENT_ID } from "@test/factories";
import { buildErrorResponse, mockRoute } from "@test/mock-server";
import { renderApp } from "@test/render-app";

jest.mock("expo-clipboard");

const INVITE = {
  code: "7K3M9QXA",
  status: "pending",
  expiresAt: "2099-01-22T12:00:00",
};

function buildInvitedPatient(overrides = {}) {
  return buildPatient({
    status: "invited",
    userId: null,
    signInId: null,
    invite: INVITE,
    ...overrides,
  });
}

async function renderFilledForm() {
  await renderApp({ user: buildTherapistUser(), route: "InvitePatient" });
  await fillField("Full name", "Sam Test");
  await pressButton("Date of birth");
  await pickDate(new Date(1961, 2, 14));
}

async function renderInvite(overrides?) {
  mockRoute("GET /patients/{id}", buildInvitedPatient(overrides));
  await renderApp({
    user: buildTherapistUser(),
    route: "InvitePatient",
    params: { patientId: PATIENT_ID },
  });
  await screen.findByText("Sam Test");
}

describe("the form", () => {
  it("gives way to the new patient's code", async () => {
    mockRoute("POST /patients", buildInvitedPatient());
    await renderFilledForm();

    await pressButton("Create invite");

    expect(await screen.findByText("7K3M 9QXA")).toBeOnTheScreen();
  });

  it("asks for the date of birth", async () => {
    await renderApp({ user: buildTherapistUser(), route: "InvitePatient" });

    await pressButton("Create invite");

    expect(
      await screen.findByText("Choose the date of birth.")
    ).toBeOnTheScreen();
  });

  it("repeats a failed request with the same id and values", async () => {
    const requests = mockRoute(
      "POST /patients",
      buildErrorResponse(500, "server_error")
    );
    await renderFilledForm();
    await pressButton("Create invite");
    await screen.findByText("Something went wrong. Please try again.");

    await pressButton("Create invite");

    await waitFor(() =>
      expect(requests[1].body).toMatchObject({
        id: requests[0].body.id,
        name: "Sam Test",
        dob: "1961-03-14",
      })
    );
  });
});

describe("a pending code", () => {
  it("is shared with its join link", async () => {
    await renderInvite();

    await pressButton("Share invite");

    expect(getDevice().sharing.shareText.mock.lastCall[0].split("\n")).toEqual([
      "Hello Sam Test, Maryam Khalil invited you to Muruna, where you’ll find your home exercises.",
      "Open Muruna, tap “I have an invite code” and enter:",
      "7K3M9QXA",
      "It works once and expires on 22 January 2099. You can also open this link on your phone:",
      "muruna://join?code=7K3M9QXA",
    ]);
  });

  it("is shared in the patient's language", async () => {
    await renderInvite({ language: "ar" });

    await pressButton("Share invite");

    expect(getDevice().sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining("«لديّ رمز دعوة»")
    );
  });

  it("is copied without its space", async () => {
    await renderInvite();

    await pressButton("Copy");

    expect(setStringAsync).toHaveBeenCalledWith("7K3M9QXA");
  });

  it("is resent by email", async () => {
    const requests = mockRoute("POST /patients/{id}/invite/resend");
    await renderInvite({ email: "sam@example.com" });

    await pressButton("Resend");
    await screen.findByText(/Invite emailed/);

    expect(requests).toHaveLength(1);
  });

  it("is resent through the share sheet when there is no email", async () => {
    await renderInvite();

    await pressButton("Resend");

    expect(getDevice().sharing.shareText).toHaveBeenCalledTimes(1);
  });

  it("is revoked after a confirmation", async () => {
    const requests = mockRoute("DELETE /patients/{id}/invite");
    await renderInvite();
    mockRoute(
      "GET /patients/{id}",
      buildInvitedPatient({ invite: { ...INVITE, status: "revoked" } })
    );

    await pressButton("Revoke");
    await pressButton(
      "Revoke",
      within(screen.getAllByLabelText("Revoke this code?")[0])
    );
    await screen.findByText("This code was revoked");

    expect(requests).toHaveLength(1);
  });

  it("is withdrawn once it is past its expiry", async () => {
    await renderInvite({
      invite: { ...INVITE, expiresAt: "2020-01-01T00:00:00Z" },
    });

    expect(screen.getByText("This code has expired")).toBeOnTheScreen();
  });
});
