import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { SaveTemplateSheet } from "@/components/templates/SaveTemplateSheet";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { getOpenDraft, useOpenDraft } from "@/context/program-draft-store";
import { useDiscardDraft } from "@/hooks/builder/draft-submission";
import { parseDraft, type ProgramContent } from "@/utils/draft-validation";
import { isAssigned } from "@/utils/program-draft";

type BuilderHeaderProps = {
  /** Undefined while loading. */
  patient: Schemas["Patient"] | undefined;
  onInvalidDraft: () => void;
};

function BuilderHeader({
  patient,
  onInvalidDraft,
}: BuilderHeaderProps): ReactElement {
  const { t } = useTranslation();
  const discardDraft = useDiscardDraft();
  const patientName = useOpenDraft((draft) => draft.patient.name);
  const isEditingActiveProgram = useOpenDraft(isAssigned);
  const hasItems = useOpenDraft(({ items }) => items.length > 0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [templateSource, setTemplateSource] = useState<ProgramContent | null>(
    null
  );

  function openTemplateSheet(): void {
    const draft = getOpenDraft();
    const content = draft && patient && parseDraft(draft, patient);
    if (!content) return onInvalidDraft();
    setTemplateSource(content);
  }

  return (
    <>
      <ScreenHeader
        variant="close"
        title={t("builder.programFor", { name: patientName })}
        subtitle={
          isEditingActiveProgram ? t("builder.editingActive") : undefined
        }
        actions={
          <IconButton
            icon="ellipsis"
            label={t("common.moreActions")}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={t("builder.programFor", { name: patientName })}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t("templates.save.action"),
            icon: "layer-group",
            isDisabled: !hasItems || !patient,
            onPress: openTemplateSheet,
          },
          {
            label: t("builder.discard"),
            icon: "trash-can",
            isDestructive: true,
            onPress: discardDraft,
          },
        ]}
      />
      {templateSource && (
        <SaveTemplateSheet
          program={templateSource}
          onClose={() => setTemplateSource(null)}
        />
      )}
    </>
  );
}

export { BuilderHeader };
