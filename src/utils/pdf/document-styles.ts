import { lightColors as colors } from "@/constants/theme";

import { type Paper, PAPER_SIZES } from "./paper";

/** TrueType files in base64. */
type PdfFonts = { regular: string; semibold: string };

const PIXELS_PER_POINT = 96 / 72;
const PREVIEW_MARGIN = 34;
// A page that exceeds the paper by a rounding error would be followed by a blank one.
const PAGE_HEIGHT_TOLERANCE = 4;

/** WebKit prints 90 pixels to the inch, but scales a wider page down to the paper's width. */
function getPageSize(paper: Paper): { width: number; height: number } {
  const { width, height } = PAPER_SIZES[paper];
  return {
    width: Math.floor(width * PIXELS_PER_POINT),
    height: Math.floor(height * PIXELS_PER_POINT) - PAGE_HEIGHT_TOLERANCE,
  };
}

function getViewportWidth(paper: Paper): number {
  return getPageSize(paper).width + 2 * PREVIEW_MARGIN;
}

function buildFontFace(base64: string, weight: number): string {
  return `@font-face { font-family: Readex; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

function buildDocumentStyles(paper: Paper, fonts: PdfFonts): string {
  const { width, height } = getPageSize(paper);
  return `
${buildFontFace(fonts.regular, 400)}
${buildFontFace(fonts.semibold, 600)}
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
[hidden] { display: none !important; }
html {
  font: 400 13px/1.45 Readex, sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
  text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
}
[dir="rtl"]:not(span) { line-height: 1.55; }
h1, h2, strong, th { font-weight: 600; }

.page { position: relative; display: flex; flex-direction: column; width: ${width}px; height: ${height}px; padding: 52px 48px 28px; }
.page + .page { break-before: page; }
.page-content { flex: 1; min-height: 0; }
.running-title { position: absolute; inset: 26px 48px auto; overflow: hidden; font-size: 10px; white-space: nowrap; text-overflow: ellipsis; color: ${colors.textMuted}; }
.page:first-of-type { padding-top: 40px; }
.page:first-of-type .running-title { display: none; }
@media screen {
  .page { margin: ${PREVIEW_MARGIN}px; border-radius: 8px; background: white; box-shadow: 0 2px 12px rgba(0, 0, 0, 0.16); }
}

footer { margin-top: 8px; padding-top: 8px; border-top: 1px solid ${colors.border}; font-size: max(10px, 0.5rem); color: ${colors.textMuted}; }
footer div { display: flex; justify-content: space-between; gap: 12px; }
.page-number { flex: none; min-width: 8em; text-align: end; white-space: nowrap; color: ${colors.text}; }

.letterhead { display: flex; justify-content: space-between; align-items: flex-end; gap: 32px; padding-bottom: 10px; border-bottom: 3px solid ${colors.accent}; font-size: min(1rem, 16px); }
.letterhead strong { font-size: 1.3em; }
.document-type { flex: none; text-align: end; font-weight: 600; color: ${colors.accentText}; }
h1 { margin: 18px 0 10px; font-size: 30px; line-height: 1.3; }
.facts { display: flex; flex-wrap: wrap; gap: 8px 36px; font-size: min(1.05rem, 18px); }
.label { display: flex; flex-wrap: wrap; column-gap: 0.7em; font-size: 0.82em; color: ${colors.textMuted}; }
.muted { color: ${colors.textMuted}; }
h2 { font-size: 1.25rem; line-height: 1.4; }
.english-tag { padding: 0 0.4em; border: 1px solid ${colors.outline}; border-radius: 4px; font-size: 0.7rem; font-weight: 600; white-space: nowrap; vertical-align: middle; color: ${colors.textMuted}; }
`;
}

export type { PdfFonts };
export { buildDocumentStyles, getViewportWidth };
