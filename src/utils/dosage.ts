import { i18n } from "@/i18n";
import { formatList, formatWeekday } from "@/i18n/format";
import type { Language } from "@/i18n/language";
import { DAYS_PER_WEEK } from "@/utils/calendar-date";

type Dosage = { sets: number; reps: number; holdSec: number; perDay: number };
type Side = "left" | "right" | "both" | "none" | "one_side";

const MIN_DAY_RANGE_LENGTH = 4;
const ESTIMATED_REP_SECONDS = 3;
const ESTIMATED_REST_SECONDS = 20;

/** Returns "3 sets of 10 · hold 5 s · 2 times a day". The spoken style has no symbols. */
function formatDosage(
  { sets, reps, holdSec, perDay }: Dosage,
  language: Language,
  style: "written" | "spoken" = "written"
): string {
  const t = i18n.getFixedT(language);
  const parts: string[] = [
    sets === 1 || reps === 1 ?
      t("dosage.times", { count: sets * reps })
    : t(`dosage.${style}.setsOfReps`, {
        sets: t("dosage.sets", { count: sets }),
        reps: t("dosage.repsPerSet", { count: reps }),
      }),
  ];
  if (holdSec > 0) {
    parts.push(t(`dosage.${style}.hold`, { count: holdSec }));
  }
  if (perDay > 1) {
    parts.push(t("dosage.perDay", { count: perDay }));
  }
  return parts.join(t(`dosage.${style}.separator`));
}

/** Returns the side in words, or null for an exercise that has no side. */
function formatSide(side: Side, language: Language): string | null {
  return side === "none" ? null : (
      i18n.getFixedT(language)(`dosage.side.${side}`)
    );
}

/** Returns "Every day", a range such as "Wed to Mon", or a list such as "Mon, Wed, Fri". */
function formatDaysOfWeek(
  daysOfWeek: readonly number[],
  language: Language
): string {
  const t = i18n.getFixedT(language);
  const days = [...new Set(daysOfWeek)].sort((a, b) => a - b);
  if (days.length === DAYS_PER_WEEK) {
    return t("dosage.everyDay");
  }

  const formatDay = (day: number): string =>
    formatWeekday(day, language, "medium");
  const firstDay = findRangeStart(days);
  if (firstDay === undefined || days.length < MIN_DAY_RANGE_LENGTH) {
    return formatList(days.map(formatDay), language);
  }
  const lastDay = (firstDay + days.length - 1) % DAYS_PER_WEEK;
  return t("dosage.dayRange", {
    first: formatDay(firstDay),
    last: formatDay(lastDay),
  });
}

/** Returns the first day if `days` are consecutive, wrapping from Saturday to Sunday. */
function findRangeStart(days: readonly number[]): number | undefined {
  const rangeStarts = days.filter(
    (day) => !days.includes((day + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK)
  );
  return rangeStarts.length === 1 ? rangeStarts[0] : undefined;
}

/** Estimates the whole minutes that one round of `items` takes. */
function estimateDurationMinutes(
  items: readonly (Dosage & { side: Side })[]
): number {
  let totalSeconds = 0;
  for (const { sets, reps, holdSec, side } of items) {
    const sideCount = side === "both" ? 2 : 1;
    const setSeconds = sideCount * reps * (ESTIMATED_REP_SECONDS + holdSec);
    totalSeconds += sets * (setSeconds + ESTIMATED_REST_SECONDS);
  }
  return Math.ceil(totalSeconds / 60);
}

export { estimateDurationMinutes, formatDaysOfWeek, formatDosage, formatSide };
