import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { BilingualText } from "@/components/ui/BilingualText";
import { spacing } from "@/constants/theme";
import { preventPhraseBreaks } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { formatDosage } from "@/utils/dosage";
import { formatSideAndDays } from "@/utils/program-text";

import { ExerciseThumbnail } from "./ExerciseThumbnail";

type ProgramItemSummaryProps = {
  item: Schemas["ProgramItem"] | Schemas["TemplateItem"];
};

/** An item's thumbnail, name, dosage, side and days, without a frame. */
function ProgramItemSummary({ item }: ProgramItemSummaryProps): ReactElement {
  const language = useLanguage();
  const { nameEn, nameAr, thumbnailUrl } = item.exercise;

  return (
    <View style={styles.row}>
      <ExerciseThumbnail url={thumbnailUrl} />
      <View style={styles.texts}>
        <BilingualText en={nameEn} ar={nameAr} weight="medium" />
        <AppText variant="label">
          {preventPhraseBreaks(formatDosage(item, language))}
        </AppText>
        <AppText variant="label" color="textMuted">
          {formatSideAndDays(item, language)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  texts: { flex: 1 },
});

export { ProgramItemSummary };
