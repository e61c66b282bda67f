import useLatestCallback from "use-latest-callback";

import type { Schemas } from "@/api/types";
import { useRecentDosages } from "@/hooks/programs/recent-dosages";
import { createDraftItem, type DraftItem } from "@/utils/program-draft";

import { addDraftItem, getDraftItems, removeDraftItem } from "./draft-items";

type Exercise = Schemas["Exercise"];

function findDraftItem(exerciseId: string): DraftItem | undefined {
  return getDraftItems().find(({ exercise }) => exercise.id === exerciseId);
}

/**
 * Returns a stable function that removes an exercise from the open draft, or adds it with the
 * dosage that the therapist last gave it.
 */
function useToggleDraftExercise(): (exercise: Exercise) => void {
  const { data: recentDosages } = useRecentDosages();

  return useLatestCallback((exercise: Exercise) => {
    const item = findDraftItem(exercise.id);
    if (item) return removeDraftItem(item);

    const dosage = recentDosages?.find(
      ({ exerciseId }) => exerciseId === exercise.id
    );
    addDraftItem(createDraftItem(exercise, dosage));
  });
}

export { useToggleDraftExercise };
