import { act, screen } from "@testing-library/react-native";

import { draftActions, getOpenDraft } from "@/context/program-draft-store";
import { pressButton } from "@test/controls";
import {
  buildExercise,
  buildPatient,
  buildProgram,
  buildProgramItem,
  buildTherapistUser,
  THERAPIST_ID,
} from "@test/factories";
import { buildPage, mockRoute } from "@test/mock-server";
import { buildDraft, buildDraftItem } from "@test/program-factories";
import { renderApp } from "@test/render-app";
import { fakeListTimers } from "@test/timers";

const exercise = buildExercise();

async function renderExerciseDetail({
  recentDosages = [],
  overrides,
  activeProgram = null,
} = {}) {
  mockRoute("GET /exercises/{id}", { ...exercise, ...overrides });
  mockRoute("GET /recent-dosages", buildPage(recentDosages));
  mockRoute(
    "GET /patient-summaries",
    buildPage([buildPatient({ activeProgram })])
  );
  await renderApp({
    user: buildTherapistUser(),
    route: "ExerciseDetail",
    params: { exerciseId: exercise.id },
  });
}

beforeEach(fakeListTimers);

it("asks for the patient when no draft is open", async () => {
  await renderExerciseDetail();
  await pressButton("Add to program");

  await pressButton(/Sam Test/);

  expect(
    screen.getByRole("button", { name: "Review program for Sam Test" })
  ).toBeOnTheScreen();
});

it("adds to the patient's active program instead of replacing it", async () => {
  const activeProgram = buildProgram({
    items: [buildProgramItem({ id: "existing" })],
  });
  mockRoute("GET /programs", buildPage([activeProgram]));
  await renderExerciseDetail({ activeProgram });
  await pressButton("Add to program");

  await pressButton(/Sam Test/);

  await screen.findByText("Review program for Sam Test");
  expect(getOpenDraft()).toMatchObject({
    programId: activeProgram.id,
    items: [{ id: "existing" }, { exercise: { id: exercise.id } }],
  });
});

it("adds an exercise with its remembered dosage and no side", async () => {
  const dosage = {
    exerciseId: exercise.id,
    sets: 2,
    reps: 15,
    holdSec: 5,
    perDay: 3,
    daysOfWeek: [1, 4],
    side: "left",
  };
  await renderExerciseDetail({ recentDosages: [dosage] });
  await pressButton("Add to program");

  await pressButton(/Sam Test/);

  expect(getOpenDraft().items).toMatchObject([
    {
      sets: "2",
      reps: "15",
      holdSec: "5",
      perDay: "3",
      daysOfWeek: [1, 4],
      side: "none",
    },
  ]);
});

it("removes an exercise that the open draft has", async () => {
  await renderExerciseDetail();
  await act(async () =>
    draftActions.openDraft(
      buildDraft({ items: [buildDraftItem({ exercise })] })
    )
  );

  await pressButton("Remove from program");

  expect(getOpenDraft().items).toEqual([]);
});

it("shows the instructions in both languages", async () => {
  await renderExerciseDetail();

  expect(await screen.findByText("Lift your hips.")).toBeOnTheScreen();
  expect(screen.getByText("ارفع حوضك.")).toBeOnTheScreen();
});

it("does not offer to edit a built-in exercise", async () => {
  await renderExerciseDetail();

  await screen.findByRole("button", { name: "Duplicate & edit" });
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
});

it("deletes an own exercise after a confirmation", async () => {
  const requests = mockRoute("DELETE /exercises/{id}");
  await renderExerciseDetail({
    overrides: { source: "custom", ownerId: THERAPIST_ID },
  });
  await pressButton("More actions");
  await pressButton(/Delete exercise/);

  await pressButton("Delete");

  await screen.findByText("Exercise deleted");
  expect(requests).toHaveLength(1);
});
