import { useNavigation } from "@react-navigation/native";

import { requestConfirmation } from "@/context/dialog-store";
import { draftActions, getUnsavedDraft } from "@/context/program-draft-store";
import { i18n } from "@/i18n";
import {
  createBlankDraft,
  type DraftPatient,
  type ProgramDraft,
} from "@/utils/program-draft";

function confirmDraftReplacement({ name }: DraftPatient): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t("builder.replaceDraft.title"),
    message: i18n.t("builder.replaceDraft.message", { name }),
    confirmLabel: i18n.t("common.discard"),
    isDestructive: true,
  });
}

/** Returns a function that shows the open draft, going back to the builder if it is in the stack. */
function useShowBuilder(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate("ProgramBuilder", undefined, { pop: true });
}

/**
 * Returns a function that opens `draft` in the builder. Unsaved changes to the same program are
 * resumed instead, and other unsaved work for that patient is replaced only after a confirmation.
 */
function useOpenBuilder(): (draft: ProgramDraft) => Promise<void> {
  const showBuilder = useShowBuilder();

  return async (draft) => {
    const unsavedDraft = getUnsavedDraft(draft.patient.id);
    const isResumed = unsavedDraft?.programId === draft.programId;
    if (unsavedDraft && !isResumed) {
      if (!(await confirmDraftReplacement(draft.patient))) return;
    }
    draftActions.openDraft(isResumed ? unsavedDraft : draft);
    showBuilder();
  };
}

/** Returns a function that opens the builder with a blank program for `patient`. */
function useStartProgram(): (patient: DraftPatient) => void {
  const openBuilder = useOpenBuilder();
  return (patient) => void openBuilder(createBlankDraft(patient));
}

export { useOpenBuilder, useShowBuilder, useStartProgram };
