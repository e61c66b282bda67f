import { useState } from "react";
import useLatestCallback from "use-latest-callback";

import type { Schemas } from "@/api/types";
import { draftActions, getOpenDraft } from "@/context/program-draft-store";
import { useRecentDosages } from "@/hooks/programs/recent-dosages";
import {
  createBlankDraft,
  createDraftItem,
  type DraftPatient,
} from "@/utils/program-draft";

import { addDraftItem, removeDraftItem } from "./draft-items";

type Exercise = Schemas["Exercise"];

type ExerciseSelection = {
  /** Adds the exercise to the open draft, or removes it. The function keeps its identity. */
  toggleExercise: (exercise: Exercise) => void;
  /** The props of a `PatientPickerSheet`, while an exercise waits for a draft to be opened. */
  patientPicker: {
    onSelect: (patient: DraftPatient) => void;
    onClose: () => void;
  } | null;
};

/** An added exercise takes the dosage that the therapist last gave it. */
function useExerciseSelection(): ExerciseSelection {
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

  return {
    toggleExercise,
    patientPicker: pendingExercise && {
      onSelect(patient) {
        draftActions.openDraft(createBlankDraft(patient));
        toggleExercise(pendingExercise);
      },
      onClose: () => setPendingExercise(null),
    },
  };
}

export { useExerciseSelection };
