import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BilingualText } from "@/components/ui/BilingualText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import { joinDetails, preventPhraseBreaks } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { formatDosage } from "@/utils/dosage";
import { formatSideAndDays } from "@/utils/program-text";

import { ItemNote } from "./ItemNote";
import { RevisionSummary, type RevisionSummaryProps } from "./RevisionSummary";

type RevisionEntryProps = RevisionSummaryProps & { isLatest: boolean };

/** One version on the history's timeline. It expands to the items as they were then. */
function RevisionEntry({
  revision,
  previousRevision,
  isLatest,
}: RevisionEntryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.entry}>
      <View style={styles.timeline}>
        <View style={[styles.upperLine, !isLatest && styles.visibleLine]} />
        <View style={[styles.marker, isLatest && styles.latestMarker]} />
        {previousRevision && (
          <View style={[styles.lowerLine, styles.visibleLine]} />
        )}
      </View>
      <Card style={styles.card}>
        <RevisionSummary
          revision={revision}
          previousRevision={previousRevision}
        />
        <Button
          variant="text"
          size="small"
          label={t(
            isExpanded ?
              "programs.history.hideExercises"
            : "programs.history.showExercises"
          )}
          trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
        {isExpanded &&
          revision.items.map((item) => (
            <View key={item.id} style={styles.item}>
              <BilingualText
                en={item.nameEn}
                ar={item.nameAr}
                variant="label"
                weight="medium"
              />
              <AppText variant="label" color="textMuted">
                {joinDetails([
                  preventPhraseBreaks(formatDosage(item, language)),
                  formatSideAndDays(item, language),
                ])}
              </AppText>
              {!!item.note && <ItemNote note={item.note} />}
            </View>
          ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  entry: { flexDirection: "row", gap: spacing.md },
  timeline: { alignItems: "center" },
  upperLine: { width: 2, height: 18 },
  lowerLine: { flex: 1, width: 2 },
  visibleLine: { backgroundColor: colors.border },
  marker: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  latestMarker: { backgroundColor: colors.accent },
  card: { flex: 1, marginBottom: spacing.md, paddingBottom: 0 },
  toggle: { alignSelf: "flex-start" },
  item: {
    gap: 2,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

export { RevisionEntry };
