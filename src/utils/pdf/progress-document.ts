import type { Schemas } from "@/api/types";
import { i18n } from "@/i18n";
import { formatDate, formatPercent, joinDetails } from "@/i18n/format";
import type { Language } from "@/i18n/language";
import {
  computeProgressFigures,
  listPeriodDays,
} from "@/utils/progress-figures";

import { buildDocument, type PdfSource } from "./document";
import type { PdfFonts } from "./document-styles";
import { html, type Html } from "./html";
import { type Author, renderFact, renderLetterhead } from "./letterhead";
import type { Paper } from "./paper";
import { renderProgressChart } from "./progress-chart";
import { PROGRESS_STYLES } from "./progress-styles";
import { renderBilingualText } from "./text";

type Completion = Schemas["ExerciseCompletion"];

type ProgressPdfContent = {
  patient: Schemas["Patient"];
  adherence: Schemas["Adherence"];
  author: Author;
  fonts: PdfFonts;
};

// The most that fit on one Letter page.
const MAX_EXERCISE_COUNT = 16;

function renderHeader(
  { patient, adherence, author }: ProgressPdfContent,
  language: Language
): Html {
  const t = i18n.getFixedT(language);
  const dates = listPeriodDays(adherence).map(({ date }) =>
    formatDate(date, language, "long")
  );
  return html`
    <header>
      ${renderLetterhead(author, t("pdf.progress.documentType"))}
      <h1><bdi>${patient.name}</bdi></h1>
      <div class="facts">
        ${renderFact(t("pdf.progress.birthDate"), formatDate(patient.dob, language, "long"))}
        ${renderFact(t("progress.range"), t("programs.period.range", { start: dates[0], end: dates.at(-1) }))}
      </div>
    </header>
  `;
}

function renderFigures(
  adherence: Schemas["Adherence"],
  language: Language
): Html {
  const t = i18n.getFixedT(language);
  const { reportedDayCount, dueDayCount, pain, difficulty } =
    computeProgressFigures(adherence);
  const renderFigure = (
    label: string,
    value: string | number | undefined,
    total?: number | null
  ): Html => html`
    <div>
      <strong dir="ltr">${value ?? "–"}</strong>
      ${!!total && t("pdf.progress.outOf", { total })}
      <p class="muted">${label}</p>
    </div>
  `;
  return html`
    <div class="figures">
      ${renderFigure(t("pdf.progress.periodAdherence"), formatPercent(adherence.periodAdherence))}
      ${renderFigure(t("pdf.progress.feedbackDays"), reportedDayCount, dueDayCount)}
      ${renderFigure(t("pdf.progress.averagePain"), pain?.average, pain && 10)}
      ${renderFigure(t("pdf.progress.averageDifficulty"), difficulty?.average, difficulty && 5)}
    </div>
  `;
}

function renderCompletion(
  { nameEn, nameAr, completedCount, scheduledCount }: Completion,
  language: Language
): Html {
  const t = i18n.getFixedT(language);
  return html`
    <div class="completion">
      <p>${renderBilingualText({ en: nameEn, ar: nameAr }, language)}</p>
      <div class="track">
        <div style="width: ${(100 * completedCount) / scheduledCount}%"></div>
      </div>
      <strong
        >${completedCount}
        ${t("pdf.progress.outOf", { total: scheduledCount })}</strong
      >
    </div>
  `;
}

function renderCompletions(exercises: Completion[], language: Language): Html {
  const t = i18n.getFixedT(language);
  const listedExercises = [...exercises]
    .sort((first, second) => second.scheduledCount - first.scheduledCount)
    .slice(0, MAX_EXERCISE_COUNT);
  const omittedCount = exercises.length - listedExercises.length;
  const omissionText = t("pdf.progress.omittedExercises", {
    exercises: t("common.exerciseCount", { count: omittedCount }),
  });
  return html`
    <section>
      <h2>${t("pdf.progress.exercises")}</h2>
      ${exercises.length === 0 && html`<p>${t("progress.noExercises")}</p>`}
      <div class="completions">
        ${listedExercises.map((exercise) => renderCompletion(exercise, language))}
      </div>
      <p class="source">
        ${omittedCount > 0 && omissionText} ${t("progress.summary.source")}
      </p>
    </section>
  `;
}

function buildProgressDocument(
  content: ProgressPdfContent,
  { language, paper }: { language: Language; paper: Paper }
): PdfSource {
  const t = i18n.getFixedT(language);
  const { patient, adherence, fonts } = content;
  return buildDocument({
    title: joinDetails([
      patient.name,
      t("pdf.progress.documentType"),
      adherence.days.at(-1)?.date,
    ]),
    language,
    paper,
    fonts,
    styles: PROGRESS_STYLES,
    blocks: [
      renderHeader(content, language),
      renderFigures(adherence, language),
      html`<section>
        <h2>${t("progress.dailyAdherence")}</h2>
        ${renderProgressChart(listPeriodDays(adherence), language)}
      </section>`,
      renderCompletions(adherence.exercises, language),
    ],
  });
}

export { buildProgressDocument };
