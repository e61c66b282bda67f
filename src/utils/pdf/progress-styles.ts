import { lightColors as colors } from "@/constants/theme";

const PROGRESS_STYLES = `
h1 { font-size: 26px; }
h2 { margin: 22px 0 8px; }
.letterhead div, .letterhead p, .completion bdi { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }

.figures { display: grid; grid-template-columns: repeat(4, 1fr); gap: 10px; margin-top: 16px; }
.figures > div { padding: 10px 14px; border-radius: 8px; background: ${colors.background}; }
.figures strong { font-size: 26px; line-height: 1.25; }

.chart { display: block; height: 262px; width: 100%; overflow: visible; }
.chart text { font-size: 11px; text-anchor: middle; fill: ${colors.textMuted}; }
.chart .plot-title text { font-size: 13px; font-weight: 600; fill: ${colors.text}; }
[dir="rtl"] .chart, [dir="rtl"] .chart-label { transform: scaleX(-1); }
.gridline { stroke: ${colors.border}; }
.tick { stroke: ${colors.outline}; }
.bar { fill: ${colors.info}; }
.missed { fill: none; stroke: ${colors.textMuted}; stroke-width: 1.25; }
.pain { fill: ${colors.danger}; stroke: ${colors.danger}; stroke-width: 1.5; }
.program-change { stroke: ${colors.accentText}; stroke-width: 1.25; stroke-dasharray: 3 2; }
.legend { display: flex; flex-wrap: wrap; column-gap: 20px; margin-top: 6px; font-size: 11px; color: ${colors.textMuted}; }
.legend svg { vertical-align: middle; }

.completions { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); column-gap: 28px; font-size: 12px; }
.completion { display: flex; align-items: center; gap: 8px; height: 25px; border-top: 1px solid ${colors.border}; white-space: nowrap; }
.completion p { flex: 1; display: flex; align-items: center; gap: 4px; min-width: 0; }
.completion strong { min-width: 52px; text-align: end; }
.track { width: 52px; border-radius: 3px; background: ${colors.field}; }
.track div { height: 6px; border-radius: 3px; background: ${colors.info}; }
.source { margin-top: 10px; font-size: 11px; color: ${colors.textMuted}; }
`;

export { PROGRESS_STYLES };
