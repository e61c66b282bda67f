import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { TemplatePickerSheet } from "@/components/templates/TemplatePickerSheet";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { draftActions, getOpenDraft } from "@/context/program-draft-store";
import { createTemplateItems } from "@/utils/program-draft";

function fillDraft(template: Schemas["Template"]): void {
  draftActions.updateDraft({
    title: getOpenDraft()?.title || template.title,
    items: createTemplateItems(template),
  });
}

function EmptyDraft(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <EmptyState
      illustration="exercise"
      title={t("builder.empty.title")}
      message={t("builder.empty.message")}
      action={{
        label: t("builder.addExercises"),
        icon: "plus",
        onPress: () => navigation.navigate("ExercisePicker"),
      }}
    >
      <Button
        variant="text"
        label={t("programs.start.template")}
        onPress={() => setIsPickerOpen(true)}
      />
      <TemplatePickerSheet
        isOpen={isPickerOpen}
        onSelect={fillDraft}
        onClose={() => setIsPickerOpen(false)}
      />
    </EmptyState>
  );
}

export { EmptyDraft };
