import type { ReactElement } from "react";

import { ExerciseSkeleton } from "@/components/exercises/ExerciseSkeleton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useExercise } from "@/hooks/exercises/exercise";
import { toFormValues } from "@/utils/exercise-form";

import { ExerciseForm } from "./ExerciseForm";

type PrefilledExerciseFormProps = {
  sourceId: string;
  /** The same as `sourceId` for an edit, and a new id for a duplicate. */
  exerciseId: string;
};

function PrefilledExerciseForm({
  sourceId,
  exerciseId,
}: PrefilledExerciseFormProps): ReactElement {
  const sourceQuery = useExercise(sourceId);

  if (!sourceQuery.data) {
    return (
      <Screen variant="scroll" header={<ScreenHeader variant="close" />}>
        <QueryView query={sourceQuery} skeleton={<ExerciseSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ExerciseForm
      exerciseId={exerciseId}
      isNew={exerciseId !== sourceId}
      initialValues={toFormValues(sourceQuery.data)}
    />
  );
}

export { PrefilledExerciseForm };
