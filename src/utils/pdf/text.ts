import type { TFunction } from "i18next";

import { i18n } from "@/i18n";
import { getDirection, type Language } from "@/i18n/language";
import { type BilingualValue, pickTranslation } from "@/utils/bilingual";
import { getTextDirection } from "@/utils/text-direction";

import { html, type Html, type HtmlValue } from "./html";

type PdfLanguage = Language | "both";
type Translate = (t: TFunction, language: Language) => HtmlValue;

/** The first language sets the direction of the page. */
function listLanguages(pdfLanguage: PdfLanguage): [Language, ...Language[]] {
  return pdfLanguage === "both" ? ["en", "ar"] : [pdfLanguage];
}

function renderLanguageAttributes(language: Language): Html {
  return html`lang="${language}" dir="${getDirection(language)}"`;
}

/** Renders one line for each language of the document. */
function renderTranslations(
  pdfLanguage: PdfLanguage,
  translate: Translate
): Html[] {
  return listLanguages(pdfLanguage).map((language) => {
    const text = translate(i18n.getFixedT(language), language);
    return html`<div>
      <span ${renderLanguageAttributes(language)}>${text}</span>
    </div>`;
  });
}

/**
 * Renders each line of typed `text` in the direction of its script. `dir="auto"` would
 * decide again for the part of a paragraph that continues on the next page.
 */
function renderParagraphs(text: string): Html[] {
  return text
    .split("\n")
    .filter((line) => line.trim() !== "")
    .map((line) => html`<p dir="${getTextDirection(line)}">${line}</p>`);
}

function renderEnglishTag(): Html {
  return html`<span class="english-tag">${i18n.t("common.englishTag")}</span>`;
}

function renderBilingualText(value: BilingualValue, language: Language): Html {
  const { text, isFallback } = pickTranslation(value, language);
  return html`<bdi>${text}</bdi> ${isFallback && renderEnglishTag()}`;
}

export type { PdfLanguage };
export {
  listLanguages,
  renderBilingualText,
  renderEnglishTag,
  renderLanguageAttributes,
  renderParagraphs,
  renderTranslations,
};
