import type { Schemas } from "@/api/types";

/** `pending` is today before its feedback, and `rest` is any date with nothing scheduled. */
type DayKind = "reported" | "missed" | "pending" | "rest";

type ScoreFigures = { average: number; highest: number; latest: number };

type ProgressFigures = {
  reportedDayCount: number;
  /** The reported and the missed days together. */
  dueDayCount: number;
  pain: ScoreFigures | null;
  difficulty: ScoreFigures | null;
};

function getDayKind(day: Schemas["AdherenceDay"]): DayKind {
  if (day.scheduledCount === 0) return "rest";
  if (day.hasFeedback) return "reported";
  return day.percent === null ? "pending" : "missed";
}

/** Returns the days that the figures cover. They end today once it has feedback, else yesterday. */
function listPeriodDays({
  leadingDay,
  days,
}: Schemas["Adherence"]): Schemas["AdherenceDay"][] {
  return leadingDay ? [leadingDay, ...days.slice(0, -1)] : days;
}

/** The average is rounded to one decimal place. Returns null when no day has a score. */
function computeScoreFigures(
  dailyScores: (number | null)[]
): ScoreFigures | null {
  const scores = dailyScores.filter((score) => score !== null);
  const latest = scores.at(-1);
  if (latest === undefined) return null;
  const sum = scores.reduce((total, score) => total + score, 0);
  const average = Math.round((10 * sum) / scores.length) / 10;
  return { average, highest: Math.max(...scores), latest };
}

function computeProgressFigures(
  adherence: Schemas["Adherence"]
): ProgressFigures {
  const days = listPeriodDays(adherence);
  const kinds = days.map(getDayKind);
  const reportedDayCount = kinds.filter((kind) => kind === "reported").length;
  const missedDayCount = kinds.filter((kind) => kind === "missed").length;
  return {
    reportedDayCount,
    dueDayCount: reportedDayCount + missedDayCount,
    pain: computeScoreFigures(days.map(({ pain }) => pain)),
    difficulty: computeScoreFigures(days.map(({ difficulty }) => difficulty)),
  };
}

export { computeProgressFigures, getDayKind, listPeriodDays };
