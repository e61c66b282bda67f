import { hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { requestConfirmation } from "@/context/dialog-store";
import { showToast } from "@/context/toast-store";
import { showErrorToast } from "@/hooks/forms/server-errors";
import { i18n } from "@/i18n";
import { formatList } from "@/i18n/format";
import { getLanguage } from "@/i18n/language";
import { getExerciseName } from "@/utils/exercise-name";

import {
  useDeleteTemplate,
  useShareTemplate,
  useUnshareTemplate,
} from "./templates";

type Template = Schemas["Template"];

type TemplateActions = Record<
  "shareTemplate" | "unshareTemplate" | "deleteTemplate",
  () => void
>;

function confirmExerciseSharing({ items }: Template): Promise<boolean> {
  const language = getLanguage();
  const names = items
    .filter(
      ({ exercise }) => exercise.source === "custom" && !exercise.clinicShared
    )
    .map(({ exercise }) => getExerciseName(exercise, language));
  return requestConfirmation({
    title: i18n.t("templates.share.exercisesTitle"),
    message: i18n.t("templates.share.exercisesMessage", {
      names: formatList(names, language),
    }),
    confirmLabel: i18n.t("templates.share.exercisesConfirm"),
  });
}

function confirmDeletion({ title }: Template): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t("templates.delete.title"),
    message: i18n.t("templates.delete.message", { title }),
    confirmLabel: i18n.t("templates.delete.confirm"),
    isDestructive: true,
  });
}

/** The owner's actions on `template`, with their confirmations and toasts. */
function useTemplateActions(template: Template): TemplateActions {
  const shareMutation = useShareTemplate();
  const unshareMutation = useUnshareTemplate();
  const deleteMutation = useDeleteTemplate();

  async function shareTemplate(shareExercises: boolean): Promise<void> {
    try {
      await shareMutation.mutateAsync({ id: template.id, shareExercises });
      showToast({ message: i18n.t("templates.share.done") });
    } catch (error) {
      if (!hasErrorCode(error, "template_has_private_exercises")) {
        return showErrorToast(error);
      }
      if (await confirmExerciseSharing(template)) await shareTemplate(true);
    }
  }

  async function unshareTemplate(): Promise<void> {
    try {
      await unshareMutation.mutateAsync(template.id);
      showToast({ message: i18n.t("templates.unshare.done") });
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function deleteTemplate(): Promise<void> {
    if (!(await confirmDeletion(template))) return;
    try {
      await deleteMutation.mutateAsync(template.id);
      showToast({ message: i18n.t("templates.delete.done") });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    shareTemplate: () => void shareTemplate(false),
    unshareTemplate: () => void unshareTemplate(),
    deleteTemplate: () => void deleteTemplate(),
  };
}

export { useTemplateActions };
