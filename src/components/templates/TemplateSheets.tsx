import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { PatientPickerSheet } from "@/components/programs/PatientPickerSheet";
import { ProgramItemSummary } from "@/components/programs/ProgramItemSummary";
import { Button } from "@/components/ui/Button";
import { PromptSheet } from "@/components/ui/PromptSheet";
import { Sheet } from "@/components/ui/Sheet";
import { showToast } from "@/context/toast-store";
import { useUser } from "@/context/user-context";
import { useOpenBuilder } from "@/hooks/builder/start-program";
import { useRenameTemplate } from "@/hooks/programs/templates";
import { useLanguage } from "@/i18n/language";
import { nameSchema } from "@/utils/field-schemas";
import { createTemplateDraft } from "@/utils/program-draft";
import { formatItemTotals } from "@/utils/program-text";

import { TemplateOwnerActions } from "./TemplateOwnerActions";

type TemplateSheetsProps = {
  template: Schemas["Template"];
  onClose: () => void;
};

/** The details of `template`, or the sheet that one of its actions leads to. Open while mounted. */
function TemplateSheets({
  template,
  onClose,
}: TemplateSheetsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const user = useUser();
  const openBuilder = useOpenBuilder();
  const renameMutation = useRenameTemplate();
  const [openSheet, setOpenSheet] = useState<"details" | "rename" | "patient">(
    "details"
  );

  async function renameTemplate(title: string): Promise<void> {
    await renameMutation.mutateAsync({ id: template.id, title });
    showToast({ message: t("templates.rename.done") });
  }

  if (openSheet === "rename") {
    return (
      <PromptSheet
        title={t("templates.rename.title")}
        label={t("templates.name")}
        schema={nameSchema}
        initialValue={template.title}
        submitLabel={t("common.save")}
        onSubmit={renameTemplate}
        onClose={onClose}
      />
    );
  }
  if (openSheet === "patient") {
    return (
      <PatientPickerSheet
        onSelect={(patient) =>
          openBuilder(createTemplateDraft(patient, template))
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isOpen
      title={template.title}
      subtitle={formatItemTotals(template.items, language)}
      onClose={onClose}
      footer={
        <Button
          label={t("templates.use")}
          onPress={() => setOpenSheet("patient")}
        />
      }
    >
      {template.ownerId === user.id && (
        <TemplateOwnerActions
          template={template}
          onRename={() => setOpenSheet("rename")}
        />
      )}
      {template.items.map((item) => (
        <ProgramItemSummary key={item.id} item={item} />
      ))}
    </Sheet>
  );
}

export { TemplateSheets };
