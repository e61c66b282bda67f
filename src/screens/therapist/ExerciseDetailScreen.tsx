import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddToProgramButton } from "@/components/builder/AddToProgramButton";
import { ExerciseOverview } from "@/components/exercises/ExerciseOverview";
import { ExerciseOwnerMenu } from "@/components/exercises/ExerciseOwnerMenu";
import { ExerciseSkeleton } from "@/components/exercises/ExerciseSkeleton";
import { FavoriteButton } from "@/components/exercises/FavoriteButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useUser } from "@/context/user-context";
import { useExercise } from "@/hooks/exercises/exercise";
import type { ScreenProps } from "@/navigation/routes";

function ExerciseDetailScreen({
  route,
}: ScreenProps<"ExerciseDetail">): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const exerciseQuery = useExercise(route.params.exerciseId);
  const exercise = exerciseQuery.data;
  const isInLibrary = exercise !== undefined && !exercise.isHidden;
  const isEditable = isInLibrary && exercise.ownerId === user.id;

  const actions = (
    <>
      {isInLibrary && <FavoriteButton exercise={exercise} />}
      {isEditable && <ExerciseOwnerMenu exercise={exercise} />}
    </>
  );

  return (
    <Screen
      variant="scroll"
      header={
        <ScreenHeader title={t("library.detail.title")} actions={actions} />
      }
      footer={isInLibrary && <AddToProgramButton exercise={exercise} />}
    >
      <QueryView query={exerciseQuery} skeleton={<ExerciseSkeleton />}>
        {(loadedExercise) => (
          <ExerciseOverview exercise={loadedExercise} isEditable={isEditable} />
        )}
      </QueryView>
    </Screen>
  );
}

export { ExerciseDetailScreen };
