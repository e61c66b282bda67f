import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { BilingualText } from "@/components/ui/BilingualText";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/layout/large-text";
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
  const isStacked = useIsLargeText();
  const { nameEn, nameAr, thumbnailUrl } = item.exercise;

  return (
    <View style={[styles.summary, !isStacked && styles.row]}>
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
  summary: { flexGrow: 1, flexShrink: 1, gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center" },
  texts: { flexShrink: 1 },
});

export { ProgramItemSummary };
