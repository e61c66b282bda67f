import { toTemplateItem } from "@/utils/template-items";

import { callApi, invitePatient } from "./accounts";
import { pressButton } from "./controls";
import { assignProgram } from "./programs";

/** Saves a template of a program that it first assigns to a patient of its own. */
async function createTemplate(
  therapist,
  { title = "Knee starter", items } = {}
) {
  const patient = await invitePatient(therapist, { name: "Omar Saleh" });
  const program = await assignProgram(therapist, patient, { items });
  return callApi(therapist, "POST /templates", {
    title,
    items: program.items.map(toTemplateItem),
  });
}

function editProgram(therapist, program, changes) {
  return callApi(therapist, `PUT /programs/${program.id}`, {
    ...program,
    ...changes,
  });
}

/** Starts the therapist's app on the Patient detail of `patient`. */
async function openPatientDetail(openApp, therapist, patient, options?) {
  const page = await openApp(therapist, options);
  await pressButton(page, patient.name);
  return page;
}

async function fetchPrograms(therapist, patient) {
  return (await callApi(therapist, `GET /programs?patient=${patient.id}`))
    .results;
}

function pressAddButton(page, name) {
  return page
    .getByRole("checkbox", { name: `Add ${name} to the program` })
    .click();
}

async function addExercise(page, name) {
  await page.getByRole("searchbox").fill(name);
  await pressAddButton(page, name);
}

export {
  addExercise,
  createTemplate,
  editProgram,
  fetchPrograms,
  openPatientDetail,
  pressAddButton,
};
