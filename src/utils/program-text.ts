import type { Schemas } from "@/api/types";
import { i18n } from "@/i18n";
import { formatDate, joinDetails } from "@/i18n/format";
import type { Language } from "@/i18n/language";

import type { CalendarDate } from "./calendar-date";
import {
  estimateDurationMinutes,
  formatDaysOfWeek,
  formatSide,
} from "./dosage";
import type { DraftItem } from "./program-draft";

/** Returns "Right side · Mon, Wed, Fri". */
function formatSideAndDays(
  { side, daysOfWeek }: Pick<DraftItem, "side" | "daysOfWeek">,
  language: Language
): string {
  return joinDetails([
    formatSide(side, language),
    formatDaysOfWeek(daysOfWeek, language),
  ]);
}

/** Returns "4 exercises · About 14 minutes". */
function formatItemTotals(
  items: Parameters<typeof estimateDurationMinutes>[0],
  language: Language
): string {
  const t = i18n.getFixedT(language);
  const minuteCount = estimateDurationMinutes(items);
  return joinDetails([
    t("common.exerciseCount", { count: items.length }),
    minuteCount > 0 && t("dosage.duration", { count: minuteCount }),
  ]);
}

/** Returns the dates on which `program` applies or applied, or for a draft its last edit. */
function formatProgramPeriod(
  { status, startDate, endDate, archivedOn, updatedAt }: Schemas["Program"],
  today: CalendarDate,
  language: Language
): string {
  const t = i18n.getFixedT(language);
  if (status === "draft") {
    return t("programs.period.edited", {
      date: formatDate(updatedAt, language),
    });
  }
  if (archivedOn && archivedOn < startDate) {
    return t("programs.period.neverStarted");
  }

  const start = formatDate(startDate, language);
  const [lastDate] = [endDate, archivedOn]
    .filter((date) => date !== null)
    .sort();
  if (lastDate === startDate) return start;
  if (lastDate) {
    return t("programs.period.range", {
      start,
      end: formatDate(lastDate, language),
    });
  }
  return t(
    startDate > today ? "programs.period.starts" : "programs.period.since",
    {
      date: start,
    }
  );
}

export { formatItemTotals, formatProgramPeriod, formatSideAndDays };
