import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { ExerciseMedia } from "@/components/media/ExerciseMedia";
import { StepsSection } from "@/components/player/StepsSection";
import { AppText } from "@/components/ui/AppText";
import { BilingualText } from "@/components/ui/BilingualText";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import { formatList, preventPhraseBreaks } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { ChecklistRow } from "@/utils/checklist";
import { formatDaysOfWeek, formatDosage, formatSide } from "@/utils/dosage";

import { ItemStatusTag } from "./ItemStatusTag";
import { TherapistNote } from "./TherapistNote";

type ItemDetailsProps = {
  item: Schemas["ProgramItem"];
  /** Undefined when the item is not scheduled today. */
  row: ChecklistRow | undefined;
};

function ItemDetails({ item, row }: ItemDetailsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const { exercise } = item;
  const side = formatSide(item.side, language);
  const equipmentNames = exercise.equipment.map((name) =>
    t(`taxonomy.equipment.${name}`)
  );

  return (
    <>
      <ExerciseMedia exercise={exercise} isPaused={!isFocused} />
      <View style={styles.summary}>
        <View>
          <BilingualText
            role="heading"
            variant="title"
            en={exercise.nameEn}
            ar={exercise.nameAr}
          />
          <AppText weight="medium">
            {preventPhraseBreaks(formatDosage(item, language))}
          </AppText>
        </View>
        <View style={styles.tags}>
          {side !== null && <Tag label={side} tone="accent" size="large" />}
          <Tag
            label={formatDaysOfWeek(item.daysOfWeek, language)}
            size="large"
          />
          <ItemStatusTag row={row} />
        </View>
        {equipmentNames.length > 0 && (
          <AppText variant="label" color="textMuted">
            {t("today.item.equipment", {
              equipment: formatList(equipmentNames, language),
            })}
          </AppText>
        )}
      </View>
      <TherapistNote note={item.note} />
      <StepsSection exercise={exercise} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});

export { ItemDetails };
