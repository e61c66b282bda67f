import { callApi, createPatient, createTherapist } from "./support/accounts";
import {
  createTemplate,
  fetchPrograms,
  openPatientDetail,
  pressAddButton,
} from "./support/builder";
import { openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

// Each count includes the Programs tab, which needs a tap only for a patient who is to be reviewed.

async function createFavorites(therapist, favoriteCount) {
  const { results } = await callApi(
    therapist,
    `GET /exercises?limit=${favoriteCount}&offset=6`
  );
  await Promise.all(
    results.map(({ id }) => callApi(therapist, `PUT /exercises/${id}/favorite`))
  );
  return results.map(({ nameEn }) => nameEn);
}

test("a template with one-sided exercises is assigned in 5 taps", async ({
  openApp,
}) => {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist);
  await createTemplate(therapist, {
    items: [
      { name: "Straight leg raise", side: "right" },
      { name: "Glute bridge" },
    ],
  });
  const page = await openPatientDetail(openApp, therapist, patient);

  await openTab(page, "Programs");
  await pressButton(page, "From a template");
  await pressButton(page, "Knee starter");
  await pressButton(page, "Left side");
  await pressButton(page, "Assign");

  await expect(page.getByText("Assigned to Sam Test")).toBeVisible();
  expect(await fetchPrograms(therapist, patient)).toMatchObject([
    {
      status: "active",
      title: "Knee starter",
      items: [{ side: "left" }, { side: "none" }],
    },
  ]);
});

test("six favorites are assigned in 12 taps", async ({ openApp }) => {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist);
  const names = await createFavorites(therapist, 6);
  const page = await openPatientDetail(openApp, therapist, patient);

  await openTab(page, "Programs");
  await pressButton(page, "New program");
  await pressButton(page, "Add exercises");
  await page.getByRole("checkbox", { name: "Favorites" }).click();
  await pressAddButton(page, names[0]);
  await pressAddButton(page, names[1]);
  await pressAddButton(page, names[2]);
  await pressAddButton(page, names[3]);
  await pressAddButton(page, names[4]);
  await pressAddButton(page, names[5]);
  await pressButton(page, "Review");
  await pressButton(page, "Assign");

  await expect(page.getByText("Assigned to Sam Test")).toBeVisible();
  const [{ items }] = await fetchPrograms(therapist, patient);
  expect(items.map(({ exercise }) => exercise.nameEn)).toEqual(names);
});
