import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useOpenDraft } from "@/context/program-draft-store";
import { useLanguage } from "@/i18n/language";
import { parseValidItems } from "@/utils/draft-validation";
import { formatItemTotals } from "@/utils/program-text";

function DraftTotals(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const items = useOpenDraft((draft) => draft.items) ?? [];

  if (items.length === 0) return null;
  const validItems = parseValidItems(items);

  return (
    <SectionHeader
      title={
        validItems.length === items.length ?
          formatItemTotals(validItems, language)
        : t("common.exerciseCount", { count: items.length })
      }
      trailing={
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t("builder.addExercises")}
          onPress={() => navigation.navigate("ExercisePicker")}
        />
      }
    />
  );
}

export { DraftTotals };
