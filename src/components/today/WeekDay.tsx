import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { maxFontScales, radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import { formatWeekday } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { getDayOfWeek } from "@/utils/calendar-date";
import type { DayOverview } from "@/utils/week-overview";

type WeekDayProps = { day: DayOverview; isToday: boolean };

const MARK_SIZE = 32;

function WeekDay({ day, isToday }: WeekDayProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { status, completedCount, scheduledCount: count } = day;
  const dayOfWeek = getDayOfWeek(day.date);

  const completionLabel = t("today.completedOfScheduled", {
    completedCount,
    count,
  });
  const statusLabels = {
    completed: completionLabel,
    incomplete: completionLabel,
    upcoming: t("common.exerciseCount", { count }),
    rest: t("today.restDay"),
    inactive: t("today.week.inactive"),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t("today.week.day", {
        weekday: formatWeekday(dayOfWeek, language, "long"),
        status: statusLabels[status],
      })}
      style={styles.day}
    >
      <AppText
        variant="caption"
        weight={isToday ? "semibold" : "regular"}
        color={isToday ? "text" : "textMuted"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {formatWeekday(dayOfWeek, language)}
      </AppText>
      {status === "completed" && (
        <View style={[styles.mark, styles.completedMark]}>
          <Icon name="check" size={14} color="info" />
        </View>
      )}
      {(status === "incomplete" || status === "upcoming") && (
        <ProgressRing
          progress={completedCount / count}
          size={MARK_SIZE}
          strokeWidth={3.5}
        />
      )}
      {status === "rest" && (
        <View style={[styles.mark, styles.restMark]}>
          <Icon name="moon" size={13} color="textMuted" />
        </View>
      )}
      {status === "inactive" && (
        <View style={styles.mark}>
          <Icon name="minus" size={11} color="outline" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  day: { flex: 1, alignItems: "center", gap: spacing.xs },
  mark: {
    alignItems: "center",
    justifyContent: "center",
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radius.pill,
  },
  completedMark: { backgroundColor: colors.infoSubtle },
  restMark: { backgroundColor: colors.field },
}));

export { WeekDay };
