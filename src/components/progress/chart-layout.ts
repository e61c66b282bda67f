import type { Schemas } from "@/api/types";
import type { Direction } from "@/i18n/language";

/** The space above and below a plot. It keeps the marks at the ends of the scale unclipped. */
const PLOT_PADDING = 8;
const AXIS_WIDTH = 40;

/** Adds each day's x coordinate. The canvas never mirrors, so time is reversed for Arabic. */
function toChartData(
  days: Schemas["AdherenceDay"][],
  direction: Direction
): (Schemas["AdherenceDay"] & { x: number })[] {
  return days.map((day, index) => ({
    ...day,
    x: direction === "rtl" ? days.length - index - 0.5 : index + 0.5,
  }));
}

/** The plots draw no axis. `PlotFrame` does, because the canvas cannot shape Arabic text. */
const BARE_PLOT_PROPS = {
  padding: { top: PLOT_PADDING, bottom: PLOT_PADDING },
  xAxis: { tickCount: 0, labelOffset: 0, lineWidth: 0 },
  yAxis: [{ tickCount: 0, labelOffset: 0, lineWidth: 0 }],
  frame: { lineWidth: 0 },
};

export { AXIS_WIDTH, BARE_PLOT_PROPS, PLOT_PADDING, toChartData };
