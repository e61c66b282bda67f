import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExerciseSharingRow } from "@/components/clinic/ExerciseSharingRow";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { QueryView } from "@/components/ui/QueryView";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { useUser } from "@/context/user-context";
import { useExerciseCatalog } from "@/hooks/exercises/catalog";

function ExerciseSharingSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const catalogQuery = useExerciseCatalog();

  return (
    <QueryView
      query={catalogQuery}
      skeleton={<SkeletonList rowCount={1} leading="thumbnail" />}
    >
      {(exercises) => (
        <ListSection
          title={t("clinic.exercises.title")}
          footnote={t("clinic.exercises.note")}
        >
          {exercises
            .filter(({ ownerId }) => ownerId === user.id)
            .map((exercise) => (
              <ExerciseSharingRow key={exercise.id} exercise={exercise} />
            ))}
          <ListRow
            icon="plus"
            tone="accent"
            title={t("clinic.exercises.create")}
            onPress={() => navigation.navigate("ExerciseEditor")}
          />
        </ListSection>
      )}
    </QueryView>
  );
}

export { ExerciseSharingSection };
