import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";

import { ExerciseForm } from "@/components/exercise-editor/ExerciseForm";
import { PrefilledExerciseForm } from "@/components/exercise-editor/PrefilledExerciseForm";
import { getExerciseDraft } from "@/context/exercise-draft-store";
import type { ScreenProps } from "@/navigation/routes";
import { createBlankFormValues } from "@/utils/exercise-form";

/** Starts from a stored draft, an exercise to edit or duplicate, or nothing, in that order. */
function ExerciseEditorScreen({
  route,
}: ScreenProps<"ExerciseEditor">): ReactElement {
  const { exerciseId, duplicateOfId, draftId, name } = route.params ?? {};
  const [draft] = useState(() => getExerciseDraft(draftId ?? exerciseId));
  const [newId] = useState(() => randomUUID());
  const sourceId = exerciseId ?? duplicateOfId;

  if (draft) {
    return (
      <ExerciseForm
        exerciseId={draft.id}
        isNew={draft.isNew}
        initialValues={draft.values}
      />
    );
  }
  if (sourceId) {
    return (
      <PrefilledExerciseForm
        sourceId={sourceId}
        exerciseId={exerciseId ?? newId}
      />
    );
  }
  return (
    <ExerciseForm
      exerciseId={newId}
      isNew
      initialValues={createBlankFormValues(name)}
    />
  );
}

export { ExerciseEditorScreen };
