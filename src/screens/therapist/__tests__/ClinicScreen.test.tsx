import { screen } from "@testing-library/react-native";

import { getDevice } from "@/device/services";
import { fillField, pressButton, pressControl } from "@test/controls";
import {
  buildExercise,
  buildTherapistUser,
  THERAPIST_ID,
} from "@test/factories";
import { buildErrorResponse, buildPage, mockRoute } from "@test/mock-server";
import { renderApp } from "@test/render-app";

async function renderClinic({ isAdmin = true } = {}) {
  mockRoute("GET /clinic", {
    id: "clinic",
    name: "Harbour Physio",
    therapists: [
      {
        id: THERAPIST_ID,
        displayName: "Maryam Khalil",
        profession: "Physiotherapist",
        isClinicAdmin: isAdmin,
      },
      {
        id: "james",
        displayName: "James Carter",
        profession: "Hand therapist",
        isClinicAdmin: !isAdmin,
      },
    ],
  });
  await renderApp({ user: buildTherapistUser(), route: "Clinic" });
  await screen.findByText("Harbour Physio");
}

it("offers a member no admin action", async () => {
  await renderClinic({ isAdmin: false });

  expect(
    screen.queryAllByRole("button", { name: /Invite|Rename|James/ })
  ).toEqual([]);
});

it("renames the clinic", async () => {
  const requests = mockRoute("PATCH /clinic", {});
  await renderClinic();
  await pressButton("Rename clinic");
  await fillField("Clinic name", " Bay Rehab ");

  await pressButton("Save");

  expect(requests[0].body).toEqual({ name: "Bay Rehab" });
});

it("shares a new clinic code", async () => {
  mockRoute("POST /clinic/invites", {
    code: "7K3M9QXA",
    expiresAt: "2030-01-22T12:00:00Z",
  });
  await renderClinic();
  await pressButton("Invite a colleague");

  await pressButton("Share");

  expect(getDevice().sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining("7K3M9QXA")
  );
});

it("promotes a colleague", async () => {
  const requests = mockRoute("PATCH /clinic/therapists/james", {});
  await renderClinic();
  await pressButton(/James Carter/);

  await pressButton(/Make admin/);

  expect(requests[0].body).toEqual({ isClinicAdmin: true });
});

it.each([
  ["Remove", 1],
  ["Cancel", 0],
])(
  "answers %s to a removal with %i requests",
  async (answer, expectedCount) => {
    const requests = mockRoute("DELETE /clinic/therapists/james");
    await renderClinic();
    await pressButton(/James Carter/);
    await pressButton("Remove from clinic");

    await pressButton(answer);

    expect(requests).toHaveLength(expectedCount);
  }
);

it("shares one of the admin's exercises", async () => {
  const exercise = buildExercise({
    source: "custom",
    ownerId: THERAPIST_ID,
    nameEn: "Towel slide",
    searchText: "",
  });
  mockRoute("GET /exercise-catalog", buildPage([exercise]));
  const requests = mockRoute(`PUT /exercises/${exercise.id}/share`, {
    ...exercise,
    clinicShared: true,
  });
  await renderClinic();

  await pressControl("switch", "Towel slide");

  expect(requests).toHaveLength(1);
});

it("shows a refused join code beside its field", async () => {
  mockRoute("POST /clinic/join", buildErrorResponse(400, "invite_invalid"));
  await renderApp({ user: buildTherapistUser(), route: "Clinic" });
  await pressButton("Join with a code");
  await fillField("Clinic code", "aaaa-bbbb");

  await pressButton("Join clinic");

  expect(await screen.findByRole("alert")).toHaveTextContent(/no longer valid/);
});
