import type { Direction } from "@/i18n/language";

const LETTER_PATTERN = /\p{L}/u;
// The Hebrew to Arabic Extended-A blocks, and their presentation forms.
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first letter in `text`, or `fallback` if it has none. */
function getTextDirection(
  text: string,
  fallback: Direction = "ltr"
): Direction {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  if (firstLetter === undefined) {
    return fallback;
  }
  return hasRtlLetter(firstLetter) ? "rtl" : "ltr";
}

function hasRtlLetter(text: string): boolean {
  return RTL_LETTER_PATTERN.test(text);
}

function getStartEdge(direction: Direction): "left" | "right" {
  return direction === "rtl" ? "right" : "left";
}

function getEndEdge(direction: Direction): "left" | "right" {
  return direction === "rtl" ? "left" : "right";
}

/** Keeps a code or an email in order inside Arabic text, which moves leading digits to its end. */
function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

export {
  getEndEdge,
  getStartEdge,
  getTextDirection,
  hasRtlLetter,
  isolateLeftToRight,
};
