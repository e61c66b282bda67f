import { createPatient, createTherapist } from "./support/accounts";
import {
  addExercise,
  editProgram,
  fetchPrograms,
  openPatientDetail,
} from "./support/builder";
import { fillField, pressButton } from "./support/controls";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { assignProgram } from "./support/programs";
import { restartApp } from "./support/storage";

let therapist;
let patient;

test.beforeEach(async () => {
  therapist = await createTherapist();
  patient = await createPatient(therapist);
});

async function openBuilder(openApp, buttonName) {
  const page = await openPatientDetail(openApp, therapist, patient);
  await pressButton(page, buttonName);
  return page;
}

/** Holds the pointer down on `locator`. The returned function moves it by an offset and releases it. */
async function holdPointer(locator) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  return async (offsetX, offsetY) => {
    await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, {
      steps: 100,
    });
    await mouse.up();
  };
}

test("an assigned program reaches the patient's Today without a refresh", async ({
  openApp,
}) => {
  const patientPage = await openApp(patient);
  await expect(
    patientPage.getByText(/hasn’t assigned a program yet/)
  ).toBeVisible();
  const page = await openBuilder(openApp, "New program");
  await pressButton(page, "Add exercises");
  await addExercise(page, "Straight leg raise");
  await addExercise(page, "Glute bridge");
  await addExercise(page, "Wall calf stretch");
  await pressButton(page, "Review");

  await pressButton(page, "Assign");

  await expect(
    patientPage.getByText(
      /^(Straight leg raise|Glute bridge|Wall calf stretch)$/
    )
  ).toHaveCount(3, { timeout: 5000 });
});

test("an edit of the active program becomes a new version", async ({
  openApp,
}) => {
  await assignProgram(therapist, patient);
  const page = await openBuilder(openApp, "Edit program");
  await fillField(page, "Reps, Straight leg raise", "١٢");

  await pressButton(page, "Save changes");

  await pressButton(page, "Knee, weeks 3–6");
  await expect(
    page.getByText("Straight leg raise: 3 sets of 12 (was 3 sets of 10)")
  ).toBeVisible();
});

test("an edit can be saved on top of a conflicting version", async ({
  openApp,
}) => {
  const program = await assignProgram(therapist, patient);
  const page = await openBuilder(openApp, "Edit program");
  await fillField(page, "Program title", "My title");
  await editProgram(therapist, program, { items: program.items.slice(1) });
  await pressButton(page, "Save changes");

  await pressButton(page, "Save my version");

  await expect(page.getByText("Program updated")).toBeVisible();
  expect(await fetchPrograms(therapist, patient)).toMatchObject([
    { version: 3, title: "My title" },
  ]);
});

test("the open draft survives a restart", async ({ openApp }) => {
  await assignProgram(therapist, patient);
  const page = await openBuilder(openApp, "Copy current");
  await fillField(page, "Reps, Glute bridge", "17");

  await restartApp(page);

  await pressButton(page, "Program for Sam Test");
  await expect(page.getByLabel("Reps, Glute bridge")).toHaveValue("17");
});

test("assigning again after a lost response creates no duplicate", async ({
  openApp,
}) => {
  await assignProgram(therapist, patient);
  const page = await openBuilder(openApp, "Copy current");
  await page.route(`${API_URL}/programs/*/assign`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, "Assign");
  await expect(page.getByText(/Check your connection/)).toBeVisible();

  await pressButton(page, "Assign");

  await expect(page.getByText("Assigned to Sam Test")).toBeVisible();
  expect(await fetchPrograms(therapist, patient)).toMatchObject([
    { status: "active", version: 1 },
    { status: "archived" },
  ]);
});

test("dragging an item's handle reorders it", async ({ openApp }) => {
  await assignProgram(therapist, patient);
  const page = await openBuilder(openApp, "Edit program");
  const handle = page.getByLabel("Reorder Straight leg raise");
  const dragPointer = await holdPointer(handle);
  // A lifted row is scaled up.
  await expect
    .poll(async () => (await handle.boundingBox()).width)
    .toBeGreaterThan(44);

  await dragPointer(0, 190);

  await expect(page.getByLabel(/^Reorder/).first()).toHaveAccessibleName(
    "Reorder Glute bridge"
  );
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("swiping an item removes it", async ({ openApp }) => {
  await assignProgram(therapist, patient);
  const page = await openBuilder(openApp, "Edit program");
  const dragPointer = await holdPointer(page.getByText("Per day").first());

  await dragPointer(-250, 0);

  await expect(page.getByText("Removed Straight leg raise")).toBeVisible();
  await expect(page.getByLabel(/^Reorder/)).toHaveCount(3);
});
