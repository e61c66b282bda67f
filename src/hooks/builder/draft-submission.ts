import { StackActions, useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

import { ApiError } from "@/api/errors";
import type { Schemas } from "@/api/types";
import {
  requestConfirmation,
  requestDiscardConfirmation,
} from "@/context/dialog-store";
import { draftActions, getOpenDraft } from "@/context/program-draft-store";
import { showToast } from "@/context/toast-store";
import { showErrorToast } from "@/hooks/forms/server-errors";
import type { PatientWithPrograms } from "@/hooks/programs/patient-programs";
import {
  useSaveProgram,
  type SaveMode,
} from "@/hooks/programs/program-mutations";
import { i18n } from "@/i18n";
import { getLanguage } from "@/i18n/language";
import {
  getAssignmentWarnings,
  type Assignment,
} from "@/utils/assignment-warnings";
import { parseDraft } from "@/utils/draft-validation";
import { getExerciseName } from "@/utils/exercise-name";
import { isAssigned, type ProgramDraft } from "@/utils/program-draft";

type Program = Schemas["Program"];

type DraftSubmissionOptions = {
  /** Undefined while loading. Nothing can be submitted until then. */
  recipient: PatientWithPrograms | undefined;
  onInvalidDraft: () => void;
};

type DraftSubmission = {
  submitDraft: (mode: SaveMode) => Promise<void>;
  /** The mode of the request that is in progress, if there is one. */
  pendingMode: SaveMode | null;
  /** The newer or archived version that the last save conflicted with. */
  conflictingProgram: Program | null;
  dismissConflict: () => void;
};

async function confirmAssignment(assignment: Assignment): Promise<boolean> {
  const confirmLabel = i18n.t(
    isAssigned(assignment.draft) ? "builder.saveAnyway" : "builder.assignAnyway"
  );
  const cancelLabel = i18n.t("common.discardChanges.keepEditing");
  for (const warning of getAssignmentWarnings(assignment, getLanguage())) {
    const isConfirmed = await requestConfirmation({
      ...warning,
      confirmLabel,
      cancelLabel,
    });
    if (!isConfirmed) return false;
  }
  return true;
}

function getSuccessMessage(draft: ProgramDraft, savedProgram: Program): string {
  if (savedProgram.status === "draft") return i18n.t("builder.draftSaved");
  if (isAssigned(draft)) return i18n.t("builder.changesSaved");
  return i18n.t("builder.assigned", { name: draft.patient.name });
}

/** Names the item at fault when its exercise was deleted or unshared after it was added. */
function showSaveError(draft: ProgramDraft, error: unknown): void {
  const rejectedItem = draft.items.find(
    (_item, index) =>
      error instanceof ApiError && `items.${index}.exerciseId` in error.fields
  );
  if (!rejectedItem) return showErrorToast(error);
  const name = getExerciseName(rejectedItem.exercise, getLanguage());
  showToast({
    message: i18n.t("builder.errors.unavailableExercise", { name }),
    tone: "danger",
  });
}

/** Validates, confirms and saves the open draft, which stays open unless the save succeeds. */
function useDraftSubmission({
  recipient,
  onInvalidDraft,
}: DraftSubmissionOptions): DraftSubmission {
  const navigation = useNavigation();
  const saveMutation = useSaveProgram();

  function closeSavedDraft(draft: ProgramDraft, savedProgram: Program): void {
    // The therapist may have left the builder while the request was in progress.
    if (navigation.isFocused()) {
      const params = { patientId: draft.patient.id, tab: "programs" };
      navigation.dispatch(StackActions.popTo("PatientDetail", params));
    }
    draftActions.removeDraft(draft.programId);
    showToast({ message: getSuccessMessage(draft, savedProgram) });
  }

  async function submitDraft(mode: SaveMode): Promise<void> {
    const draft = getOpenDraft();
    if (!draft || !recipient) return;
    Keyboard.dismiss();

    const content = parseDraft(draft, recipient.patient);
    if (!content) return onInvalidDraft();
    const isVisibleToPatient = mode === "assign" || isAssigned(draft);
    if (
      isVisibleToPatient &&
      !(await confirmAssignment({ draft, ...recipient }))
    ) {
      return;
    }

    try {
      const result = await saveMutation.mutateAsync({ draft, content, mode });
      if (!result.hasConflict) closeSavedDraft(draft, result.program);
    } catch (error) {
      showSaveError(draft, error);
    }
  }

  return {
    submitDraft,
    pendingMode: saveMutation.isPending ? saveMutation.variables.mode : null,
    conflictingProgram:
      saveMutation.data?.hasConflict ? saveMutation.data.program : null,
    dismissConflict: saveMutation.reset,
  };
}

/** Returns a function that drops the open draft's unsaved changes and leaves the builder. */
function useDiscardDraft(): () => Promise<void> {
  const navigation = useNavigation();

  return async () => {
    const draft = getOpenDraft();
    if (!draft) return;
    if (draft.hasUnsavedChanges && !(await requestDiscardConfirmation()))
      return;
    navigation.goBack();
    draftActions.removeDraft(draft.programId);
  };
}

export { useDiscardDraft, useDraftSubmission };
