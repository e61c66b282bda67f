import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { useChangeAnnouncement } from "@/hooks/app/announcement";
import { formatDate, joinDetails } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { getDayKind } from "@/utils/progress-figures";

type DayDetailsProps = { day: Schemas["AdherenceDay"] };

/** Everything that the chart shows for `day`, as text. */
function DayDetails({ day }: DayDetailsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { date, completedCount, scheduledCount, pain, difficulty } = day;
  const kind = getDayKind(day);
  const title = formatDate(date, language, "weekday");
  const details = joinDetails([
    kind === "reported" ?
      t("progress.completed", { completedCount, scheduledCount })
    : t(`progress.dayKinds.${kind}`),
    day.hasFeedback && t("today.status.scores", { pain, difficulty }),
    day.hasProgramChange && t("progress.programChanged"),
  ]);
  useChangeAnnouncement(joinDetails([title, details]));

  return (
    <View accessible role="status" aria-live="polite" style={styles.details}>
      <AppText variant="label" weight="semibold" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });

export { DayDetails };
