import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import useLatestCallback from "use-latest-callback";

import type { Schemas } from "@/api/types";
import { draftActions, getOpenDraft } from "@/context/program-draft-store";
import { showErrorToast } from "@/hooks/forms/server-errors";
import {
  findActiveProgram,
  getProgramsOptions,
} from "@/hooks/programs/programs";
import { useRecentDosages } from "@/hooks/programs/recent-dosages";
import { getPastEndDate } from "@/utils/patient-list";
import {
  createBlankDraft,
  createDraftItem,
  createEditDraft,
  type ProgramDraft,
} from "@/utils/program-draft";

import { addDraftItem, removeDraftItem } from "./draft-items";

type Exercise = Schemas["Exercise"];

type PatientSummary = Schemas["PatientSummary"];

type ExerciseSelection = {
  /** Adds the exercise to the open draft, or removes it. The function keeps its identity. */
  toggleExercise: (exercise: Exercise) => void;
  /** The props of a `PatientPickerSheet`, while an exercise waits for a draft to be opened. */
  patientPicker: {
    onSelect: (patient: PatientSummary) => void;
    onClose: () => void;
  } | null;
};

/** Returns an edit of the patient's running program, since a new one would replace it, or else a blank draft. */
async function loadDraft(
  queryClient: QueryClient,
  patient: PatientSummary
): Promise<ProgramDraft> {
  if (!patient.activeProgram || getPastEndDate(patient))
    return createBlankDraft(patient);
  const programs = await queryClient.ensureQueryData({
    ...getProgramsOptions(patient.id),
    // Without a cached copy, fail offline instead of waiting for a connection.
    networkMode: "always",
  });
  const program = findActiveProgram(programs);
  return program ?
      createEditDraft(program, patient.name)
    : createBlankDraft(patient);
}

/** An added exercise takes the dosage that the therapist last gave it. */
function useExerciseSelection(): ExerciseSelection {
  const queryClient = useQueryClient();
  const { data: recentDosages } = useRecentDosages();
  const [pendingExercise, setPendingExercise] = useState<Exercise | null>(null);

  const toggleExercise = useLatestCallback((exercise: Exercise) => {
    const draft = getOpenDraft();
    if (!draft) return setPendingExercise(exercise);

    const existingItem = draft.items.find(
      (item) => item.exercise.id === exercise.id
    );
    if (existingItem) return removeDraftItem(existingItem);

    const dosage = recentDosages?.find(
      ({ exerciseId }) => exerciseId === exercise.id
    );
    addDraftItem(createDraftItem(exercise, dosage));
  });

  async function addForPatient(
    exercise: Exercise,
    patient: PatientSummary
  ): Promise<void> {
    const draft = await loadDraft(queryClient, patient);
    draftActions.openDraft(draft);
    if (!draft.items.some((item) => item.exercise.id === exercise.id))
      toggleExercise(exercise);
  }

  return {
    toggleExercise,
    patientPicker: pendingExercise && {
      onSelect: (patient) =>
        void addForPatient(pendingExercise, patient).catch(showErrorToast),
      onClose: () => setPendingExercise(null),
    },
  };
}

export { useExerciseSelection };
