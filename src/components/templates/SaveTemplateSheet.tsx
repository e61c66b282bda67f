import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PromptSheet } from "@/components/ui/PromptSheet";
import { showToast } from "@/context/toast-store";
import { useCreateTemplate } from "@/hooks/programs/templates";
import { nameSchema } from "@/utils/field-schemas";
import {
  toTemplateItem,
  type TemplateSourceItem,
} from "@/utils/template-items";

type SaveTemplateSheetProps = {
  program: { title: string; items: TemplateSourceItem[] };
  onClose: () => void;
};

/** Asks for a name and saves `program` as a template. It is open while mounted. */
function SaveTemplateSheet({
  program,
  onClose,
}: SaveTemplateSheetProps): ReactElement {
  const { t } = useTranslation();
  const createMutation = useCreateTemplate();
  // Every attempt sends the same id, so a retry after a lost response creates no duplicate.
  const [id] = useState(() => randomUUID());

  async function saveTemplate(title: string): Promise<void> {
    const items = program.items.map(toTemplateItem);
    await createMutation.mutateAsync({ id, title, items });
    showToast({ message: t("templates.save.done") });
  }

  return (
    <PromptSheet
      title={t("templates.save.action")}
      label={t("templates.name")}
      hint={t("templates.save.hint")}
      schema={nameSchema}
      initialValue={program.title}
      submitLabel={t("common.save")}
      onSubmit={saveTemplate}
      onClose={onClose}
    />
  );
}

export { SaveTemplateSheet };
