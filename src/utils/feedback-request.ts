import { format } from "date-fns/format";

import type { Schemas } from "@/api/types";

import { type CalendarDate, countDaysBetween } from "./calendar-date";
import { getCompletedItemIds, type StoredChecklist } from "./checklist";
import type { FeedbackAnswers } from "./feedback-form";

type FeedbackRequest = Schemas["FeedbackCreateRequest"];

/** What a feedback entry reports as done, and the revision that it is scored against. */
type CompletionReport = Pick<
  FeedbackRequest,
  "date" | "programId" | "programVersion" | "completedItemIds"
>;

type FeedbackRequestParts = {
  id: string;
  report: CompletionReport;
  answers: FeedbackAnswers;
  /** The date's current entry, if it has one. */
  replacedFeedback?: FeedbackRequest;
  now: number;
};

// "xxx" writes a zero offset as +00:00. The server reads the local date from the offset.
const LOCAL_TIMESTAMP_PATTERN = "yyyy-MM-dd'T'HH:mm:ss.SSSxxx";

/** A date accepts feedback until it ends, and its first entry also on the next day. */
function canSubmitFeedback({
  date,
  today,
  hasFeedback,
}: {
  date: CalendarDate;
  today: CalendarDate;
  hasFeedback: boolean;
}): boolean {
  const ageInDays = countDaysBetween(date, today);
  return ageInDays === 0 || (ageInDays === 1 && !hasFeedback);
}

function toCompletionReport(checklist: StoredChecklist): CompletionReport {
  const { date, programId, programVersion } = checklist;
  const completedItemIds = getCompletedItemIds(checklist);
  return { date, programId, programVersion, completedItemIds };
}

function toFeedbackAnswers({
  pain,
  difficulty,
  comment,
}: FeedbackRequest): FeedbackAnswers {
  return { pain, difficulty, comment: comment ?? "" };
}

function buildFeedbackRequest({
  id,
  report: { date, programId, programVersion, completedItemIds },
  answers: { pain, difficulty, comment },
  replacedFeedback,
  now,
}: FeedbackRequestParts): FeedbackRequest {
  // The server ignores a replacement that is older than its entry, as after a clock correction.
  const earliestTime =
    replacedFeedback ? Date.parse(replacedFeedback.submittedAt) : now;
  return {
    id,
    date,
    programId,
    programVersion,
    completedItemIds,
    pain,
    difficulty,
    comment: comment || null,
    submittedAt: format(Math.max(now, earliestTime), LOCAL_TIMESTAMP_PATTERN),
  };
}

export {
  buildFeedbackRequest,
  canSubmitFeedback,
  toCompletionReport,
  toFeedbackAnswers,
};
