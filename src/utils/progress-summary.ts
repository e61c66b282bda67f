import type { Schemas } from "@/api/types";
import { i18n } from "@/i18n";
import { formatDate, formatList, formatPercent } from "@/i18n/format";
import type { Language } from "@/i18n/language";

import { getExerciseName } from "./exercise-name";
import { computeProgressFigures, listPeriodDays } from "./progress-figures";

/** Returns the period's figures as plain text for the clinic's records. */
function buildProgressSummary(
  patientName: string,
  adherence: Schemas["Adherence"],
  language: Language
): string {
  const t = i18n.getFixedT(language);
  const { exercises, periodAdherence } = adherence;
  const days = listPeriodDays(adherence);
  const { reportedDayCount, dueDayCount, pain, difficulty } =
    computeProgressFigures(adherence);
  const dates = days.map(({ date }) => formatDate(date, language, "long"));
  const changeDates = days
    .filter(({ hasProgramChange }) => hasProgramChange)
    .map(({ date }) => formatDate(date, language, "medium"));

  return [
    t("progress.summary.title", { name: patientName }),
    t("progress.summary.period", { start: dates[0], end: dates.at(-1) }),
    t("progress.summary.adherence", {
      percent: formatPercent(periodAdherence),
    }),
    t("progress.summary.feedbackDays", { reportedDayCount, dueDayCount }),
    pain && t("progress.summary.pain", pain),
    difficulty && t("progress.summary.difficulty", difficulty),
    changeDates.length > 0 &&
      t("progress.summary.programChanges", {
        dates: formatList(changeDates, language),
      }),
    ...exercises.map((exercise) =>
      t("progress.summary.exercise", {
        ...exercise,
        name: getExerciseName(exercise, language),
      })
    ),
    t("progress.summary.source"),
  ]
    .filter(Boolean)
    .join("\n");
}

export { buildProgressSummary };
