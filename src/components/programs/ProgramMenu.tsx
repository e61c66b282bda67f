import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { SaveTemplateSheet } from "@/components/templates/SaveTemplateSheet";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { requestConfirmation } from "@/context/dialog-store";
import { draftActions } from "@/context/program-draft-store";
import { showToast } from "@/context/toast-store";
import { useOpenBuilder } from "@/hooks/builder/start-program";
import { showErrorToast } from "@/hooks/forms/server-errors";
import { useDeleteDraftProgram } from "@/hooks/programs/program-mutations";
import { createCopyDraft } from "@/utils/program-draft";

type ProgramMenuProps = {
  program: Schemas["Program"];
  patient: Schemas["Patient"];
};

/** The header button of Program detail, with the actions that its footer does not have. */
function ProgramMenu({ program, patient }: ProgramMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openBuilder = useOpenBuilder();
  const deleteMutation = useDeleteDraftProgram();
  const [openSheet, setOpenSheet] = useState<"menu" | "template" | null>(null);

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("programs.deleteDraft.title"),
      message: t("programs.deleteDraft.message", { title: program.title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteMutation.mutateAsync(program);
    } catch (error) {
      return showErrorToast(error);
    }
    draftActions.removeDraft(program.id);
    showToast({ message: t("programs.deleteDraft.done") });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t("common.moreActions")}
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        isOpen={openSheet === "menu"}
        title={program.title}
        onClose={() => setOpenSheet(null)}
        actions={[
          program.status === "active" && {
            label: t("programs.copy"),
            icon: "copy",
            onPress: () => openBuilder(createCopyDraft(program, patient.name)),
          },
          {
            label: t("templates.save.action"),
            icon: "layer-group",
            isDisabled: program.items.length === 0,
            onPress: () => setOpenSheet("template"),
          },
          program.status === "draft" && {
            label: t("programs.deleteDraft.action"),
            icon: "trash-can",
            isDestructive: true,
            onPress: deleteDraft,
          },
        ]}
      />
      {openSheet === "template" && (
        <SaveTemplateSheet
          program={program}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

export { ProgramMenu };
