import type { Schemas } from "@/api/types";
import { i18n } from "@/i18n";
import { formatDate } from "@/i18n/format";
import type { Language } from "@/i18n/language";
import { getDayKind } from "@/utils/progress-figures";
import { getTextDirection } from "@/utils/text-direction";

import { html, type Html, type HtmlValue } from "./html";

type Day = Schemas["AdherenceDay"];
type Column = { day: Day; x: number; width: number };
type Plot = { top: number; bottom: number; maxValue: number; unit: string };

const CHART_WIDTH = 700;
const CHART_HEIGHT = 262;
const AXIS_WIDTH = 40;
const AXIS_LABEL_X = 16;
const MAX_BAR_WIDTH = 36;
const DATE_LABEL_COUNT = 7;
const ADHERENCE_PLOT: Plot = { top: 8, bottom: 138, maxValue: 100, unit: "%" };
const PAIN_PLOT: Plot = { top: 176, bottom: 238, maxValue: 10, unit: "" };

function getY({ top, bottom, maxValue }: Plot, value: number): number {
  return bottom - ((bottom - top) * value) / maxValue;
}

/** The style sheet mirrors `.chart-label` around its own origin, which is its center. */
function renderLabel(text: string, x: number, y: number): Html {
  return html`
    <g transform="translate(${x} ${y})">
      <g class="chart-label"
        ><text direction="${getTextDirection(text)}">${text}</text></g
      >
    </g>
  `;
}

function renderAxis(plot: Plot): Html[] {
  return [0, plot.maxValue / 2, plot.maxValue].map((value) => {
    const y = getY(plot, value);
    return html`
      <path class="gridline" d="M${AXIS_WIDTH} ${y}H${CHART_WIDTH}" />
      ${renderLabel(`${value}${plot.unit}`, AXIS_LABEL_X, y + 4)}
    `;
  });
}

function renderAdherenceMark({ day, x, width }: Column): HtmlValue {
  const { bottom } = ADHERENCE_PLOT;
  const barWidth = Math.min(0.7 * width, MAX_BAR_WIDTH);
  const kind = getDayKind(day);
  if (kind === "missed") {
    return html`<circle
      class="missed"
      cx="${x}"
      cy="${bottom - 6}"
      r="${Math.min(barWidth / 2, 4)}"
    />`;
  }
  if (kind !== "reported") return null;

  // A reported zero is a thin bar.
  const height = Math.max(bottom - getY(ADHERENCE_PLOT, day.percent ?? 0), 3);
  return html`<rect
    class="bar"
    x="${x - barWidth / 2}"
    y="${bottom - height}"
    width="${barWidth}"
    height="${height}"
    rx="2"
  />`;
}

function renderPainMark(
  { day, x, width }: Column,
  previousPain: number | null
): HtmlValue {
  if (day.pain === null) return null;
  const y = getY(PAIN_PLOT, day.pain);
  return [
    previousPain !== null &&
      html`<path
        class="pain"
        d="M${x - width} ${getY(PAIN_PLOT, previousPain)}L${x} ${y}"
      />`,
    html`<circle class="pain" cx="${x}" cy="${y}" r="2" />`,
  ];
}

function renderProgramChange({ day, x, width }: Column): HtmlValue {
  return (
    day.hasProgramChange &&
    html`<path
      class="program-change"
      d="M${x - width / 2} 0V${PAIN_PLOT.bottom}"
    />`
  );
}

function renderDateLabels(columns: Column[], language: Language): Html[] {
  const interval = Math.ceil(columns.length / DATE_LABEL_COUNT);
  return columns
    .filter((_column, index) => index % interval === Math.floor(interval / 2))
    .map(
      ({ day, x }) => html`
        <path class="tick" d="M${x} ${PAIN_PLOT.bottom}v5" />
        ${renderLabel(formatDate(day.date, language, "short"), x, CHART_HEIGHT - 6)}
      `
    );
}

function renderLegend(language: Language): Html {
  const t = i18n.getFixedT(language);
  const entries = [
    {
      label: t("progress.reportedZero"),
      symbol: html`<rect class="bar" y="8" width="12" height="3" rx="1" />`,
    },
    {
      label: t("progress.dayKinds.missed"),
      symbol: html`<circle class="missed" cx="6" cy="6" r="4" />`,
    },
    {
      label: t("progress.programChanged"),
      symbol: html`<path class="program-change" d="M6 0V12" />`,
    },
  ];
  return html`
    <div class="legend">
      ${entries.map(({ label, symbol }) => html`<span><svg width="12" height="12">${symbol}</svg> ${label}</span>`)}
      <span>${t("pdf.progress.gap")}</span>
    </div>
  `;
}

/** Renders daily adherence above daily pain. The style sheet mirrors it in Arabic. */
function renderProgressChart(days: Day[], language: Language): Html {
  const painTitle = i18n.getFixedT(language)("progress.pain");
  const width = (CHART_WIDTH - AXIS_WIDTH) / days.length;
  const columns = days.map((day, index) => ({
    day,
    width,
    x: AXIS_WIDTH + (index + 0.5) * width,
  }));
  return html`
    <svg
      class="chart"
      viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}"
      direction="ltr"
    >
      ${renderAxis(ADHERENCE_PLOT)} ${renderAxis(PAIN_PLOT)}
      ${columns.map(renderProgramChange)}
      <g class="plot-title">
        ${renderLabel(painTitle, AXIS_LABEL_X, PAIN_PLOT.top - 12)}
      </g>
      ${columns.map(renderAdherenceMark)}
      ${columns.map((column, index) => renderPainMark(column, days[index - 1]?.pain ?? null))}
      ${renderDateLabels(columns, language)}
    </svg>
    ${renderLegend(language)}
  `;
}

export { renderProgressChart };
