import { callApi } from "./accounts";

const DEFAULT_ITEMS = [
  { name: "Straight leg raise", side: "right" },
  { name: "Glute bridge", sets: 2, reps: 12, holdSec: 5 },
  { name: "Seated knee extension", side: "right", holdSec: 5 },
  { name: "Wall calf stretch", side: "both", sets: 1, reps: 3, holdSec: 30 },
];

async function buildItem(therapist, { name, ...overrides }) {
  const { results } = await callApi(
    therapist,
    `GET /exercises?limit=1&q=${encodeURIComponent(name)}`
  );
  return {
    exerciseId: results[0].id,
    sets: 3,
    reps: 10,
    holdSec: 0,
    perDay: 1,
    daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
    side: "none",
    ...overrides,
  };
}

/** Creates a draft that starts today. Each of `items` names its exercise. */
async function createDraftProgram(
  therapist,
  patient,
  { items = DEFAULT_ITEMS, ...fields } = {}
) {
  return callApi(therapist, "POST /programs", {
    patientId: patient.id,
    title: "Knee, weeks 3–6",
    startDate: patient.today,
    items: await Promise.all(items.map((item) => buildItem(therapist, item))),
    ...fields,
  });
}

async function assignProgram(therapist, patient, fields = {}) {
  const draft = await createDraftProgram(therapist, patient, fields);
  return callApi(therapist, `POST /programs/${draft.id}/assign`);
}

export { assignProgram, createDraftProgram };
