import type { Schemas } from "@/api/types";
import { getDirection, type Language } from "@/i18n/language";
import { pickInstructions, splitSteps } from "@/utils/bilingual";
import { formatDosage } from "@/utils/dosage";
import { formatSideAndDays } from "@/utils/program-text";
import { getTextDirection } from "@/utils/text-direction";

import { html, type Html } from "./html";
import {
  listLanguages,
  type PdfLanguage,
  renderBilingualText,
  renderEnglishTag,
  renderLanguageAttributes,
  renderParagraphs,
  renderTranslations,
} from "./text";

type ProgramItem = Schemas["ProgramItem"];
type Exercise = Schemas["Exercise"];

function renderHeading(
  { nameEn, nameAr }: Exercise,
  itemNumber: number,
  language: Language
): Html {
  return html`
    <h2 ${renderLanguageAttributes(language)}>
      <span class="item-number">${itemNumber}</span>
      <span>${renderBilingualText({ en: nameEn, ar: nameAr }, language)}</span>
    </h2>
  `;
}

/** Lets a line break only between the details of `text`, so that "hold 5 s" stays together. */
function renderDetails(text: string): Html[] {
  const details = text.split(" · ");
  return details.map((detail, index) => {
    const separator =
      index < details.length - 1 && html`<span class="separator">·</span>`;
    return html`<span class="detail">${detail} ${separator}</span> `;
  });
}

function renderDosage(item: ProgramItem, language: Language): Html {
  return html`
    <div class="dosage" ${renderLanguageAttributes(language)}>
      <strong>${renderDetails(formatDosage(item, language))}</strong>
      <p>${renderDetails(formatSideAndDays(item, language))}</p>
    </div>
  `;
}

function renderSteps(exercise: Exercise, language: Language): Html {
  const translation = pickInstructions(exercise, language);
  const direction = getTextDirection(
    translation.text,
    getDirection(translation.language)
  );
  const steps = splitSteps(translation.text).map(
    (step, index) => html`
      <div class="step">
        <span class="step-number">${index + 1}</span>
        <p dir="${getTextDirection(step, direction)}">${step}</p>
      </div>
    `
  );
  const hasEnglishTag = translation.isFallback && steps.length > 0;
  return html`
    <div
      class="steps"
      lang="${translation.language}"
      dir="${direction}"
      data-splittable
    >
      ${hasEnglishTag && html`<div>${renderEnglishTag()}</div>`} ${steps}
    </div>
  `;
}

function renderNote(
  note: string | null,
  pdfLanguage: PdfLanguage
): Html | null {
  if (!note) return null;
  return html`
    <div class="note" dir="${getTextDirection(note)}" data-splittable>
      <div class="label">
        ${renderTranslations(pdfLanguage, (t) => t("pdf.program.note"))}
      </div>
      ${renderParagraphs(note)}
    </div>
  `;
}

function renderProgramItem(
  item: ProgramItem,
  itemNumber: number,
  imageUris: string[],
  pdfLanguage: PdfLanguage
): Html {
  const languages = listLanguages(pdfLanguage);
  const images = imageUris.map((uri) => html`<img src="${uri}" alt="" />`);
  return html`
    <article>
      ${languages.map((language) => renderHeading(item.exercise, itemNumber, language))}
      ${images.length > 0 && html`<div class="images">${images}</div>`}
      ${languages.map((language) => renderDosage(item, language))}
      <div class="instructions">
        ${languages.map((language) => renderSteps(item.exercise, language))}
        ${renderNote(item.note, pdfLanguage)}
      </div>
    </article>
  `;
}

export { renderNote, renderProgramItem };
