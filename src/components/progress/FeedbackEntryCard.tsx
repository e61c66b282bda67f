import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { formatRelativeDay } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { CalendarDate } from "@/utils/calendar-date";

import { ScoreTags } from "./ScoreTags";

type FeedbackEntryCardProps = {
  entry: Schemas["Feedback"];
  /** The patient's date, which can differ from the phone's. */
  today: CalendarDate;
};

function FeedbackEntryCard({
  entry,
  today,
}: FeedbackEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { date, completedCount, scheduledCount, pain, difficulty, comment } =
    entry;

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <AppText weight="medium">
          {formatRelativeDay(date, language, today)}
        </AppText>
        <AppText variant="label" color="textMuted">
          {t("progress.completed", { completedCount, scheduledCount })}
        </AppText>
      </View>
      <View style={styles.row}>
        <ScoreTags pain={pain} difficulty={difficulty} />
      </View>
      {!!comment && (
        <UserText selectable variant="label" align="natural">
          {comment}
        </UserText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  header: { justifyContent: "space-between" },
});

export { FeedbackEntryCard };
