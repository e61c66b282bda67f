import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@test/controls";
import {
  buildExercise,
  buildProfile,
  buildProgramItem,
  buildTherapistUser,
} from "@test/factories";
import { buildErrorResponse, buildPage, mockRoute } from "@test/mock-server";
import { buildTemplate } from "@test/program-factories";
import { buildPatientSummary } from "@test/progress-factories";
import { renderApp } from "@test/render-app";
import { fakeListTimers } from "@test/timers";

const admin = buildTherapistUser({
  profile: buildProfile({ isClinicAdmin: true }),
});

async function openTemplate(template = buildTemplate(), user = admin) {
  mockRoute("GET /templates", buildPage([template]));
  await renderApp({ user, route: "Templates" });
  await pressButton(/Knee starter/);
}

beforeEach(fakeListTimers);

it("explains how to make a template when there is none", async () => {
  mockRoute("GET /templates", buildPage([]));

  await renderApp({ user: admin, route: "Templates" });

  expect(
    await screen.findByText(/choose “Save as template”/)
  ).toBeOnTheScreen();
});

it("finds a patient for a template by family name first", async () => {
  const names = ["Amal", "Ben", "Layla", "Omar", "Tom", "Sam Test"];
  mockRoute(
    "GET /patient-summaries",
    buildPage(names.map((name) => buildPatientSummary({ name })))
  );
  await openTemplate();
  await pressButton("Use for a patient");

  await fillField("Search patients", "test sam");

  expect(screen.getByRole("button", { name: /Sam Test/ })).toBeOnTheScreen();
});

it("renames a template", async () => {
  const requests = mockRoute("PATCH /templates/{id}", buildTemplate());
  await openTemplate();
  await pressButton("Rename");
  fireEvent.changeText(screen.getByLabelText("Template name"), " Knee, early ");

  await pressButton("Save");

  await screen.findByText("Template renamed");
  expect(requests[0].body).toEqual({ title: "Knee, early" });
});

it("removes a deleted template from the list", async () => {
  mockRoute("DELETE /templates/{id}");
  await openTemplate();
  mockRoute("GET /templates", buildPage([]));
  await pressButton("Delete");

  await pressButton("Delete template");

  expect(await screen.findByText("No templates yet")).toBeOnTheScreen();
});

it("shares a template's private exercises only after naming them", async () => {
  const exercise = buildExercise({ source: "custom", nameEn: "Wall slide" });
  mockRoute(
    "PUT /templates/{id}/share",
    buildErrorResponse(409, "template_has_private_exercises")
  );
  await openTemplate(
    buildTemplate({
      items: [buildProgramItem({ exercise }), buildProgramItem()],
    })
  );
  await pressButton("Share with clinic");
  await screen.findByText(
    "Everyone in your clinic will find these in their library: Wall slide."
  );
  const requests = mockRoute("PUT /templates/{id}/share", buildTemplate());

  await pressButton("Share all");

  await screen.findByText("Shared with the clinic");
  expect(requests[0].body).toEqual({ shareExercises: true });
});

it("does not offer sharing to a therapist who is not an admin", async () => {
  await openTemplate(buildTemplate(), buildTherapistUser());

  expect(
    screen.queryByRole("button", { name: "Share with clinic" })
  ).toBeNull();
});

it("does not offer to change a colleague's template", async () => {
  await openTemplate(
    buildTemplate({ ownerId: "colleague", clinicShared: true })
  );

  expect(
    screen.queryByRole("button", { name: /Rename|Delete|Stop sharing/ })
  ).toBeNull();
});
