import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@test/controls";
import { buildTherapistUser } from "@test/factories";
import { buildErrorResponse, buildPage, mockRoute } from "@test/mock-server";
import { renderApp } from "@test/render-app";

const user = buildTherapistUser({
  profile: null,
  isProviderLookupAvailable: true,
});

async function fillProfileWithClinicCode() {
  await renderApp({ user });
  await fillField("Full name", "Maya Collins");
  await fillField("Profession", "Physiotherapist");
  await pressControl("radio", "Join a clinic");
  await fillField("Clinic code", "AAAA BBBB");
}

it.each([
  ["Full name", "Maya Collins"],
  ["Profession", "Hand therapist"],
])("fills %s from the provider lookup", async (label, expected) => {
  mockRoute("GET /providers/PT-10234", {
    name: "Maya Collins",
    specialty: "Hand therapist",
  });
  await renderApp({ user });
  await fillField("Provider ID", " PT-١٠٢٣٤ ");

  await pressButton("Look up");

  await screen.findByText(/^Found/);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);
});

it("says that an unknown provider ID can be saved unverified", async () => {
  await renderApp({ user });
  await fillField("Provider ID", "0000");

  await pressButton("Look up");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /save it unverified/
  );
});

it("hides the lookup when the server has no provider directory", async () => {
  await renderApp({ user: { ...user, isProviderLookupAvailable: false } });

  await screen.findByLabelText("Provider ID");
  expect(screen.queryByRole("button", { name: "Look up" })).toBeNull();
});

it("shows a refused clinic code beside its field", async () => {
  mockRoute("PUT /me/profile", buildErrorResponse(400, "invite_invalid"));
  await fillProfileWithClinicCode();

  await pressButton("Continue");

  expect(await screen.findByRole("alert")).toHaveTextContent(/no longer valid/);
});

it("does not send a clinic code that is no longer shown", async () => {
  const requests = mockRoute("PUT /me/profile", user);
  await fillProfileWithClinicCode();
  await pressControl("radio", "New clinic");
  await fillField("Clinic name", "Harbour Physio");

  await pressButton("Continue");

  expect(requests[0].body).toMatchObject({
    clinicName: "Harbour Physio",
    clinicCode: "",
  });
});

it("fetches the library again after joining a clinic", async () => {
  const requests = mockRoute("GET /exercise-catalog", buildPage([]));
  mockRoute("PUT /me/profile", buildTherapistUser());
  await fillProfileWithClinicCode();
  await pressButton("Continue");

  await fireEventAsync.press(await screen.findByLabelText("Library"));

  await waitFor(() => expect(requests).toHaveLength(2));
});
