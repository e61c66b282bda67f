import { createPatient, createTherapist } from "./accounts";
import { assignProgram } from "./programs";

const SAMPLE_NOTES = {
  en: "Keep your thigh on the seat and lower slowly.",
  ar: "أبقِ فخذك على المقعد وأنزل ساقك ببطء.",
};

/** Opens the app as a new patient with a program of `programFields`, or with none if that is null. */
async function openAsPatient(
  { openApp, language },
  programFields = {},
  appOptions = {}
) {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist, { language });
  const program =
    programFields && (await assignProgram(therapist, patient, programFields));
  const page = await openApp(patient, appOptions);
  return { page, therapist, program };
}

export { openAsPatient, SAMPLE_NOTES };
