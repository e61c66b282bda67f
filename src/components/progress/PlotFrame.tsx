import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { createStyles } from "@/hooks/theme/styles";

import { AXIS_WIDTH, PLOT_PADDING } from "./chart-layout";

type PlotFrameProps = {
  /** Evenly spaced, from the top. */
  tickLabels: string[];
  height: number;
  children: ReactNode;
};

/** The grid lines and y-axis labels behind a plot. */
function PlotFrame({
  tickLabels,
  height,
  children,
}: PlotFrameProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={{ height }}>
      <View style={[StyleSheet.absoluteFill, styles.ticks]}>
        {tickLabels.map((label) => (
          <View key={label} style={styles.tick}>
            <View style={styles.tickLabel}>
              <AppText
                variant="caption"
                color="textMuted"
                direction="ltr"
                align="end"
                allowFontScaling={false}
              >
                {label}
              </AppText>
            </View>
            <View style={styles.gridLine} />
          </View>
        ))}
      </View>
      <View style={styles.plot}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ticks: { justifyContent: "space-between" },
  tick: {
    flexDirection: "row",
    alignItems: "center",
    height: 2 * PLOT_PADDING,
  },
  tickLabel: { width: AXIS_WIDTH, paddingEnd: 6 },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  plot: { flex: 1, marginStart: AXIS_WIDTH },
}));

export { PlotFrame };
