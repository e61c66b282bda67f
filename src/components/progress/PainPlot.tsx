import type { ReactElement } from "react";
import { CartesianChart, Line, Scatter } from "victory-native";

import type { Schemas } from "@/api/types";
import { useColors } from "@/hooks/theme/colors";
import { useDirection } from "@/i18n/language";
import { SCORE_RANGES } from "@/utils/feedback-form";

import { BARE_PLOT_PROPS, toChartData } from "./chart-layout";

type PainPlotProps = { days: Schemas["AdherenceDay"][] };

/** The line breaks at days without feedback, so that it implies no score for them. */
function PainPlot({ days }: PainPlotProps): ReactElement {
  const colors = useColors();
  const data = toChartData(days, useDirection());
  const { min, max } = SCORE_RANGES.pain;

  return (
    <CartesianChart
      {...BARE_PLOT_PROPS}
      data={data}
      xKey="x"
      yKeys={["pain"]}
      domain={{ x: [0, days.length], y: [min, max] }}
    >
      {({ points }) => (
        <>
          <Line
            points={points.pain}
            color={colors.danger}
            strokeWidth={1.5}
            strokeJoin="round"
          />
          <Scatter
            points={points.pain}
            radius={days.length > 30 ? 1.5 : 2.5}
            color={colors.danger}
          />
        </>
      )}
    </CartesianChart>
  );
}

export { PainPlot };
