import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { maxFontScales, radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import { formatDate, formatPercent } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { CalendarDate } from "@/utils/calendar-date";
import { isolateLeftToRight } from "@/utils/text-direction";

import { AdherencePlot } from "./AdherencePlot";
import { AXIS_WIDTH } from "./chart-layout";
import { ChartLegend } from "./ChartLegend";
import { DayColumns } from "./DayColumns";
import { DayDetails } from "./DayDetails";
import { PainPlot } from "./PainPlot";
import { PlotFrame } from "./PlotFrame";

type ProgressChartProps = { adherence: Schemas["Adherence"] };

/** Daily adherence above pain, with the details of one selected day. */
function ProgressChart({ adherence }: ProgressChartProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const { leadingDay, periodAdherence } = adherence;
  // Every day of the average has a column. Today has one too, which is empty until its feedback.
  const days = leadingDay ? [leadingDay, ...adherence.days] : adherence.days;
  const firstDay = days[0];
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) return null;

  const day = days.find(({ date }) => date === selectedDate) ?? lastDay;
  const selectDayAtOffset = (offset: number): void =>
    setSelectedDate(days[days.indexOf(day) + offset]?.date);

  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" weight="medium">
          {t("progress.dailyAdherence")}
        </AppText>
        <AppText variant="label" color="textMuted">
          {t("progress.average", {
            percent: isolateLeftToRight(formatPercent(periodAdherence)),
          })}
        </AppText>
      </View>
      <View accessible role="img" aria-label={t("progress.chartLabel")}>
        <View>
          <DayColumns
            days={days}
            selectedDate={day.date}
            onSelect={setSelectedDate}
          />
          <View style={styles.plots}>
            <PlotFrame tickLabels={["100%", "50%", "0%"]} height={116}>
              <AdherencePlot days={days} selectedDate={day.date} />
            </PlotFrame>
            <AppText variant="caption" weight="medium" style={styles.painTitle}>
              {t("progress.pain")}
            </AppText>
            <PlotFrame tickLabels={["10", "0"]} height={64}>
              <PainPlot days={days} />
            </PlotFrame>
          </View>
        </View>
        <View style={[styles.row, styles.dates]}>
          {[firstDay, lastDay].map(({ date }) => (
            <AppText
              key={date}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {formatDate(date, language, "short")}
            </AppText>
          ))}
        </View>
      </View>
      <ChartLegend />
      <View style={styles.selection}>
        <IconButton
          icon="chevron-left"
          label={t("progress.previousDay")}
          isDisabled={day === firstDay}
          onPress={() => selectDayAtOffset(-1)}
        />
        <DayDetails day={day} />
        <IconButton
          icon="chevron-right"
          label={t("progress.nextDay")}
          isDisabled={day === lastDay}
          onPress={() => selectDayAtOffset(1)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  plots: { pointerEvents: "none" },
  painTitle: { marginTop: spacing.sm },
  dates: { paddingStart: AXIS_WIDTH },
  selection: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.cell,
    backgroundColor: colors.background,
  },
}));

export { ProgressChart };
