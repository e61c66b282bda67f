import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { requestConfirmation } from "@/context/dialog-store";
import { showToast } from "@/context/toast-store";
import { useUser } from "@/context/user-context";
import { deleteExerciseDraft } from "@/hooks/exercises/draft-files";
import { useDeleteCustomExercise } from "@/hooks/exercises/exercise";
import { useSetExerciseSharing } from "@/hooks/exercises/exercise-sharing";
import { showErrorToast } from "@/hooks/forms/server-errors";
import { useLanguage } from "@/i18n/language";
import { getExerciseName } from "@/utils/exercise-name";

/** The header button with the actions that only the exercise's owner has. */
function ExerciseOwnerMenu({
  exercise,
}: {
  exercise: Schemas["Exercise"];
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const user = useUser();
  const deleteMutation = useDeleteCustomExercise();
  const { mutate: setSharing } = useSetExerciseSharing();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: exerciseId, clinicShared } = exercise;

  async function deleteExercise(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("library.delete.title"),
      message: t("library.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteMutation.mutateAsync(exerciseId);
    } catch (error) {
      return showErrorToast(error);
    }
    deleteExerciseDraft(user.id, exerciseId);
    showToast({ message: t("library.delete.done") });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t("common.moreActions")}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={getExerciseName(exercise, language)}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          !!user.profile?.isClinicAdmin && {
            label: t(
              clinicShared ? "library.detail.unshare" : "library.detail.share"
            ),
            icon: clinicShared ? "lock" : "user-group",
            onPress: () => setSharing({ exerciseId, isShared: !clinicShared }),
          },
          {
            label: t("library.delete.action"),
            icon: "trash-can",
            isDestructive: true,
            onPress: deleteExercise,
          },
        ]}
      />
    </>
  );
}

export { ExerciseOwnerMenu };
