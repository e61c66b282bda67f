import { screen } from "@testing-library/react-native";

import { getOpenDraft } from "@/context/program-draft-store";
import { pressButton } from "@test/controls";
import {
  buildExercise,
  buildProgram,
  buildProgramItem,
  buildTherapistUser,
  PATIENT_ID,
} from "@test/factories";
import { buildPage, mockRoute, throwNetworkError } from "@test/mock-server";
import {
  buildRevision,
  buildRevisionItem,
  buildTemplate,
} from "@test/program-factories";
import { mockPatientPrograms } from "@test/program-screens";
import { renderApp } from "@test/render-app";
import { fakeListTimers } from "@test/timers";

async function renderProgramDetail(programs) {
  mockPatientPrograms({ programs });
  await renderApp({
    user: buildTherapistUser(),
    route: "ProgramDetail",
    params: { patientId: PATIENT_ID, programId: "program" },
  });
}

function mockDosageEdit() {
  const item = buildRevisionItem({ reps: 8 });
  mockRoute(
    "GET /programs/{id}/revisions",
    buildPage([
      buildRevision({ version: 2, items: [{ ...item, reps: 12 }] }),
      buildRevision({ items: [item] }),
    ])
  );
}

async function openTemplateSheet() {
  await pressButton("More actions");
  await pressButton(/Save as template/);
}

beforeEach(fakeListTimers);

it("shows what the latest version changed", async () => {
  mockDosageEdit();

  await renderProgramDetail([buildProgram({ version: 2 })]);

  expect(
    await screen.findByText("Glute bridge: 3 sets of 12 (was 3 sets of 8)")
  ).toBeOnTheScreen();
});

it("shows a version's own dosage in the version history", async () => {
  mockRoute(
    "GET /programs/{id}/revisions",
    buildPage([buildRevision({ items: [buildRevisionItem({ reps: 8 })] })])
  );
  await renderProgramDetail([buildProgram()]);
  await pressButton(/All versions/);

  await pressButton("Show exercises");

  expect(screen.getByText("3 sets of 8 · Every day")).toBeOnTheScreen();
});

it("saves a template without the patient, dates, notes or side", async () => {
  const requests = mockRoute("POST /templates", buildTemplate());
  const item = buildProgramItem({
    exercise: buildExercise({ id: "bridge" }),
    daysOfWeek: [1],
    side: "left",
    note: "Slowly",
  });
  await renderProgramDetail([
    buildProgram({ notes: "Ice afterwards", items: [item] }),
  ]);
  await openTemplateSheet();

  await pressButton("Save");

  await screen.findByText("Template saved");
  expect(requests[0].body).toEqual({
    id: expect.any(String),
    title: "Knee, weeks 3–6",
    items: [
      {
        exerciseId: "bridge",
        sets: 3,
        reps: 10,
        holdSec: 0,
        perDay: 1,
        daysOfWeek: [1],
        side: "one_side",
      },
    ],
  });
});

it("retries a template under the same id after a lost response", async () => {
  const lostRequests = mockRoute("POST /templates", throwNetworkError);
  await renderProgramDetail([buildProgram()]);
  await openTemplateSheet();
  await pressButton("Save");
  await screen.findByText(/Check your connection/);
  const retryRequests = mockRoute("POST /templates", buildTemplate());

  await pressButton("Save");

  await screen.findByText("Template saved");
  expect(retryRequests[0].body.id).toBe(lostRequests[0].body.id);
});

it("copies an archived program into a new draft", async () => {
  await renderProgramDetail([buildProgram({ status: "archived" })]);

  await pressButton("Use again");

  expect(getOpenDraft()).toMatchObject({
    title: "Knee, weeks 3–6",
    version: 0,
  });
  expect(getOpenDraft().programId).not.toBe("program");
});

it("deletes a draft after a confirmation", async () => {
  const requests = mockRoute("DELETE /programs/{id}");
  await renderProgramDetail([buildProgram({ status: "draft", version: 0 })]);
  await pressButton("More actions");
  await pressButton(/Delete draft/);

  await pressButton("Delete");

  await screen.findByText("Draft deleted");
  expect(requests[0].path).toBe("/programs/program");
});

it("says so when the program no longer exists", async () => {
  await renderProgramDetail([]);

  expect(
    await screen.findByText("This program no longer exists")
  ).toBeOnTheScreen();
});
