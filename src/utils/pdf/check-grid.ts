import type { Schemas } from "@/api/types";
import { formatWeekday } from "@/i18n/format";
import { ALL_DAYS_OF_WEEK } from "@/utils/calendar-date";
import { formatSide } from "@/utils/dosage";

import { html, type Html } from "./html";
import {
  type PdfLanguage,
  renderBilingualText,
  renderTranslations,
} from "./text";

type ProgramItem = Schemas["ProgramItem"];

function renderDayCell({ daysOfWeek, perDay }: ProgramItem, day: number): Html {
  if (!daysOfWeek.includes(day)) return html`<td class="unscheduled">–</td>`;
  const checkboxes = Array.from(
    { length: perDay },
    () => html`<span class="checkbox"></span>`
  );
  return html`<td><div class="checkboxes">${checkboxes}</div></td>`;
}

function renderItemRow(
  item: ProgramItem,
  itemNumber: number,
  pdfLanguage: PdfLanguage
): Html {
  const name = { en: item.exercise.nameEn, ar: item.exercise.nameAr };
  const names = renderTranslations(pdfLanguage, (_t, language) =>
    renderBilingualText(name, language)
  );
  const sides = renderTranslations(pdfLanguage, (_t, language) =>
    formatSide(item.side, language)
  );
  return html`
    <tr>
      <th scope="row">
        <div class="step">
          <span class="step-number">${itemNumber}</span>
          ${names}
          <div class="label">${sides}</div>
        </div>
      </th>
      ${ALL_DAYS_OF_WEEK.map((day) => renderDayCell(item, day))}
    </tr>
  `;
}

/** Renders a week's table with one checkbox for each round of each item. */
function renderCheckGrid(items: ProgramItem[], pdfLanguage: PdfLanguage): Html {
  const dayHeadings = ALL_DAYS_OF_WEEK.map((day) =>
    renderTranslations(pdfLanguage, (_t, language) =>
      formatWeekday(day, language)
    )
  );
  return html`
    <section class="check-grid">
      <h2>
        ${renderTranslations(pdfLanguage, (t) => t("pdf.checkGrid.title"))}
      </h2>
      <div class="label">
        ${renderTranslations(pdfLanguage, (t) => t("pdf.checkGrid.hint"))}
      </div>
      <table>
        <thead>
          <tr>
            <th>
              ${renderTranslations(pdfLanguage, (t) => t("pdf.checkGrid.weekOf"))}
            </th>
            ${dayHeadings.map((heading) => html`<th scope="col">${heading}</th>`)}
          </tr>
        </thead>
        <tbody data-splittable>
          ${items.map((item, index) => renderItemRow(item, index + 1, pdfLanguage))}
          <tr>
            <th scope="row">
              ${renderTranslations(pdfLanguage, (t) => t("pdf.checkGrid.pain"))}
            </th>
            ${ALL_DAYS_OF_WEEK.map(() => html`<td></td>`)}
          </tr>
        </tbody>
      </table>
    </section>
  `;
}

export { renderCheckGrid };
