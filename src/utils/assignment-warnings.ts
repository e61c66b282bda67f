import type { Schemas } from "@/api/types";
import { i18n } from "@/i18n";
import { formatDate } from "@/i18n/format";
import type { Language } from "@/i18n/language";

import { countDaysBetween } from "./calendar-date";
import { getExerciseName } from "./exercise-name";
import { getStartDate, isAssigned, type ProgramDraft } from "./program-draft";

/** A draft that is about to reach its patient, by an assignment or as an edit of their program. */
type Assignment = {
  draft: ProgramDraft;
  patient: Schemas["Patient"];
  activeProgram: Schemas["Program"] | null;
};

type AssignmentWarning = { title: string; message: string };

const MAX_LISTED_CONTENT_COUNT = 5;
const LATIN_LETTER_PATTERN = /[a-z]/i;
const ARABIC_LETTER_PATTERN = /[\u0621-\u064A]/;

function getGapWarning(
  { draft, patient, activeProgram }: Assignment,
  language: Language
): AssignmentWarning | null {
  const startDate = getStartDate(draft, patient.today);
  if (!activeProgram || startDate <= patient.today) return null;
  if (isAssigned(draft) && startDate <= activeProgram.startDate) return null;

  const t = i18n.getFixedT(language);
  const replacement = t("builder.gap.replacement", {
    title: activeProgram.title,
  });
  const gap = t("builder.gap.message", {
    name: patient.name,
    count: countDaysBetween(patient.today, startDate),
  });
  return {
    title: t("builder.gap.title", { date: formatDate(startDate, language) }),
    message: isAssigned(draft) ? gap : `${replacement} ${gap}`,
  };
}

function isNewEnglishText(text: string, assignedText?: string | null): boolean {
  return (
    text.trim() !== assignedText &&
    LATIN_LETTER_PATTERN.test(text) &&
    !ARABIC_LETTER_PATTERN.test(text)
  );
}

/** Names the English-only parts of `draft`, except those that `editedProgram` already has. */
function listEnglishOnlyContent(
  draft: ProgramDraft,
  editedProgram: Schemas["Program"] | null,
  language: Language
): string[] {
  const t = i18n.getFixedT(language);
  const labels: string[] = [];
  for (const { id, exercise, note } of draft.items) {
    const name = getExerciseName(exercise, language);
    const assignedItem = editedProgram?.items.find((item) => item.id === id);
    if (!exercise.isTranslated && !assignedItem) labels.push(name);
    if (isNewEnglishText(note, assignedItem?.note)) {
      labels.push(t("builder.englishOnly.itemNote", { name }));
    }
  }
  if (isNewEnglishText(draft.notes, editedProgram?.notes)) {
    labels.push(t("builder.englishOnly.programNotes"));
  }
  return labels;
}

function getEnglishOnlyWarning(
  { draft, patient, activeProgram }: Assignment,
  language: Language
): AssignmentWarning | null {
  if (patient.language !== "ar") return null;
  const editedProgram = isAssigned(draft) ? activeProgram : null;
  const labels = listEnglishOnlyContent(draft, editedProgram, language);
  if (labels.length === 0) return null;

  const t = i18n.getFixedT(language);
  const lines = [
    t("builder.englishOnly.message", { name: patient.name }),
    ...labels.slice(0, MAX_LISTED_CONTENT_COUNT).map((label) => `• ${label}`),
  ];
  const remainingCount = labels.length - MAX_LISTED_CONTENT_COUNT;
  if (remainingCount > 0) {
    lines.push(t("builder.englishOnly.more", { remainingCount }));
  }
  return { title: t("builder.englishOnly.title"), message: lines.join("\n") };
}

/** Returns what the therapist must confirm first, written in their `language`. */
function getAssignmentWarnings(
  assignment: Assignment,
  language: Language
): AssignmentWarning[] {
  return [
    getGapWarning(assignment, language),
    getEnglishOnlyWarning(assignment, language),
  ].filter((warning) => warning !== null);
}

export { getAssignmentWarnings };
export type { Assignment };
