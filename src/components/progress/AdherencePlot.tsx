import type { ReactElement } from "react";
import { Bar, CartesianChart, Scatter } from "victory-native";

import type { Schemas } from "@/api/types";
import { useColors } from "@/hooks/theme/colors";
import { useDirection } from "@/i18n/language";
import type { CalendarDate } from "@/utils/calendar-date";
import { getDayKind } from "@/utils/progress-figures";

import { BARE_PLOT_PROPS, toChartData } from "./chart-layout";

type AdherencePlotProps = {
  days: Schemas["AdherenceDay"][];
  selectedDate: CalendarDate;
};

/** A reported zero is drawn this high, so that it differs from a day with nothing scheduled. */
const MIN_BAR_PERCENT = 3;
const BAR_WIDTH_RATIO = 0.68;
const MAX_MARK_RADIUS = 4;

/** A bar for each reported day, and a ring for each scheduled day without feedback. */
function AdherencePlot({
  days,
  selectedDate,
}: AdherencePlotProps): ReactElement {
  const colors = useColors();
  const data = toChartData(days, useDirection()).map((day) => {
    const kind = getDayKind(day);
    const bar =
      kind === "reported" ? Math.max(day.percent ?? 0, MIN_BAR_PERCENT) : null;
    const isSelected = day.date === selectedDate;
    return {
      x: day.x,
      bar: isSelected ? null : bar,
      selectedBar: isSelected ? bar : null,
      missedMark: kind === "missed" ? MIN_BAR_PERCENT : null,
    };
  });

  return (
    <CartesianChart
      {...BARE_PLOT_PROPS}
      data={data}
      xKey="x"
      yKeys={["bar", "selectedBar", "missedMark"]}
      domain={{ x: [0, days.length], y: [0, 100] }}
    >
      {({ points, chartBounds }) => {
        const barWidth =
          (BAR_WIDTH_RATIO * (chartBounds.right - chartBounds.left)) /
          days.length;
        const radius = Math.min(barWidth / 2, MAX_MARK_RADIUS);
        const barProps = {
          chartBounds,
          barWidth,
          roundedCorners: { topLeft: radius, topRight: radius },
        };
        return (
          <>
            <Bar {...barProps} points={points.bar} color={colors.info} />
            <Bar
              {...barProps}
              points={points.selectedBar}
              color={colors.accent}
            />
            <Scatter
              points={points.missedMark}
              radius={radius}
              style="stroke"
              strokeWidth={1.5}
              color={colors.outline}
            />
          </>
        );
      }}
    </CartesianChart>
  );
}

export { AdherencePlot };
