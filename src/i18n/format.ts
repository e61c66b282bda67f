import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { ar } from "date-fns/locale/ar";
import { enUS } from "date-fns/locale/en-US";
import { parseISO } from "date-fns/parseISO";
import { setDay } from "date-fns/setDay";

import { i18n } from "@/i18n";
import type { Language } from "@/i18n/language";
import {
  type CalendarDate,
  countDaysBetween,
  getToday,
  toCalendarDate,
} from "@/utils/calendar-date";

/** A `Date`, an ISO timestamp, or a calendar date, which is read as a local date. */
type DateInput = Date | string;

const LOCALES = { en: enUS, ar };

const DATE_PATTERNS = {
  /** 8 Jan */
  short: { en: "d MMM", ar: "d MMMM" },
  /** 8 January */
  medium: { en: "d MMMM", ar: "d MMMM" },
  /** 8 January 2027 */
  long: { en: "d MMMM yyyy", ar: "d MMMM yyyy" },
  /** Friday 8 January */
  weekday: { en: "EEEE d MMMM", ar: "EEEE d MMMM" },
};

const WEEKDAY_PATTERNS = {
  /** For a column heading: Fri, جمعة */
  short: { en: "EEE", ar: "EEE" },
  /** For running text: Fri, الجمعة */
  medium: { en: "EEE", ar: "EEEE" },
  /** Friday, الجمعة */
  long: { en: "EEEE", ar: "EEEE" },
};

function parseDateInput(value: DateInput): Date {
  return typeof value === "string" ? parseISO(value) : value;
}

function formatWithPattern(
  value: DateInput,
  pattern: string,
  language: Language
): string {
  return format(parseDateInput(value), pattern, { locale: LOCALES[language] });
}

/** Without a `style`, the year is written only when it is not the current one. */
function formatDate(
  value: DateInput,
  language: Language,
  style?: keyof typeof DATE_PATTERNS
): string {
  const defaultStyle = isThisYear(parseDateInput(value)) ? "medium" : "long";
  return formatWithPattern(
    value,
    DATE_PATTERNS[style ?? defaultStyle][language],
    language
  );
}

function formatTime(value: DateInput, language: Language): string {
  return formatWithPattern(value, "h:mm a", language);
}

/** `dayOfWeek` is 0 for Sunday to 6 for Saturday. */
function formatWeekday(
  dayOfWeek: number,
  language: Language,
  style: keyof typeof WEEKDAY_PATTERNS = "short"
): string {
  return formatWithPattern(
    setDay(new Date(), dayOfWeek),
    WEEKDAY_PATTERNS[style][language],
    language
  );
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date. */
function formatRelativeDay(
  value: DateInput,
  language: Language,
  today: CalendarDate = getToday()
): string {
  const t = i18n.getFixedT(language);
  switch (countDaysBetween(today, toCalendarDate(parseDateInput(value)))) {
    case -1:
      return t("common.yesterday");
    case 0:
      return t("common.today");
    case 1:
      return t("common.tomorrow");
    default:
      return formatDate(value, language);
  }
}

/** `percent` is 0 to 100. Null means that nothing was scheduled and gives a dash. */
function formatPercent(percent: number | null): string {
  return percent === null ? "–" : `${percent}%`;
}

function formatList(items: readonly string[], language: Language): string {
  return items.join(i18n.getFixedT(language)("common.listSeparator"));
}

/** Joins the non-empty `parts` with middle dots: "Knee · Mat". */
function joinDetails(
  parts: readonly (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(" · ");
}

/** Allows a line break only after a middle dot, so that a number stays beside its unit. */
function preventPhraseBreaks(details: string): string {
  return details.replaceAll(" ", "\u00A0").replaceAll("·\u00A0", "· ");
}

export {
  formatDate,
  formatList,
  formatPercent,
  formatRelativeDay,
  formatTime,
  formatWeekday,
  joinDetails,
  preventPhraseBreaks,
};
