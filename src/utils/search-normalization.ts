import { normalizeDigits } from "./digits";

// Marks (accents, vowel signs, a letter's hamza), format characters, tatweel, hamza and apostrophes.
const IGNORED_PATTERN = /[\p{M}\p{Cf}\u0640\u0621'’‘ʼ`]/gu;
const SEPARATOR_PATTERN = /[^\p{L}\p{Nd}]+/gu;

/**
 * Returns the words of `text` in their comparable form, separated by single spaces.
 * The server has the same function, and one file of test cases covers both.
 */
function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_PATTERN, "")
    .replace(/ة/g, "ه")
    .replace(/[ىی]/g, "ي")
    .replace(/ک/g, "ك")
    .replace(/ٱ/g, "ا")
    .replace(SEPARATOR_PATTERN, " ")
    .trim();
}

export { normalizeSearchText };
