import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";
import type { DOSAGE_RANGES } from "@/constants/limits";

import { ALL_DAYS_OF_WEEK, type CalendarDate } from "./calendar-date";

type DosageField = keyof typeof DOSAGE_RANGES;
type Dosage = Omit<Schemas["ExerciseDosage"], "exerciseId">;
type DraftPatient = Pick<Schemas["Patient"], "id" | "name">;

/** The draft is stored on each keystroke, so it holds only what the builder needs of an exercise. */
type DraftExercise = Pick<
  Schemas["Exercise"],
  "id" | "nameEn" | "nameAr" | "thumbnailUrl"
> & { isTranslated: boolean };

/** The dosage fields hold the typed text, which may be invalid. */
type DraftItem = Record<DosageField, string> & {
  id: string;
  exercise: DraftExercise;
  daysOfWeek: number[];
  /** `one_side` comes from a template, and must become left or right before a save. */
  side: Schemas["Side"] | Schemas["TemplateSide"];
  note: string;
};

/** A program as it is being edited on this device. */
type ProgramDraft = {
  /** Generated on the device for a new program, so that a repeated save creates no duplicate. */
  programId: string;
  /** The version that the edit started from: 0 until the program is assigned. */
  version: number;
  patient: DraftPatient;
  hasUnsavedChanges: boolean;
  title: string;
  notes: string;
  /** Null means the patient's date at the time of the save. */
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  items: DraftItem[];
};

const INITIAL_DOSAGE: Dosage = {
  sets: 3,
  reps: 10,
  holdSec: 0,
  perDay: 1,
  daysOfWeek: ALL_DAYS_OF_WEEK,
};

function toDraftExercise(exercise: Schemas["Exercise"]): DraftExercise {
  const { id, nameEn, nameAr, thumbnailUrl } = exercise;
  const areStepsTranslated =
    !exercise.instructionsEn || !!exercise.instructionsAr;
  const isTranslated = !!nameAr && areStepsTranslated;
  return { id, nameEn, nameAr, thumbnailUrl, isTranslated };
}

/** Takes only the numbers and days from `dosage`, never a side or a note. */
function createDraftItem(
  exercise: Schemas["Exercise"],
  dosage: Dosage = INITIAL_DOSAGE
): DraftItem {
  return {
    id: randomUUID(),
    exercise: toDraftExercise(exercise),
    sets: String(dosage.sets),
    reps: String(dosage.reps),
    holdSec: String(dosage.holdSec),
    perDay: String(dosage.perDay),
    daysOfWeek: dosage.daysOfWeek,
    side: "none",
    note: "",
  };
}

function copyProgramItem(item: Schemas["ProgramItem"]): DraftItem {
  return {
    ...createDraftItem(item.exercise, item),
    side: item.side,
    note: item.note ?? "",
  };
}

function createBlankDraft({ id, name }: DraftPatient): ProgramDraft {
  return {
    programId: randomUUID(),
    version: 0,
    patient: { id, name },
    hasUnsavedChanges: false,
    title: "",
    notes: "",
    startDate: null,
    endDate: null,
    items: [],
  };
}

function createTemplateItems(template: Schemas["Template"]): DraftItem[] {
  return template.items.map((item) => ({
    ...createDraftItem(item.exercise, item),
    side: item.side,
  }));
}

function createTemplateDraft(
  patient: DraftPatient,
  template: Schemas["Template"]
): ProgramDraft {
  return {
    ...createBlankDraft(patient),
    hasUnsavedChanges: true,
    title: template.title,
    items: createTemplateItems(template),
  };
}

/** The copy keeps sides and notes, so it always belongs to the patient of `program`. */
function createCopyDraft(
  program: Schemas["Program"],
  patientName: string
): ProgramDraft {
  return {
    ...createBlankDraft({ id: program.patientId, name: patientName }),
    hasUnsavedChanges: true,
    title: program.title,
    notes: program.notes ?? "",
    items: program.items.map(copyProgramItem),
  };
}

/** Keeps the item ids, which the patient's checks refer to. */
function createEditDraft(
  program: Schemas["Program"],
  patientName: string
): ProgramDraft {
  return {
    programId: program.id,
    version: program.version,
    patient: { id: program.patientId, name: patientName },
    hasUnsavedChanges: false,
    title: program.title,
    notes: program.notes ?? "",
    startDate: program.startDate,
    endDate: program.endDate,
    items: program.items.map((item) => ({
      ...copyProgramItem(item),
      id: item.id,
    })),
  };
}

/** Whether `draft` edits a program that the patient already has. */
function isAssigned(draft: ProgramDraft): boolean {
  return draft.version > 0;
}

function needsSide(item: DraftItem): boolean {
  return item.side === "one_side";
}

/** A program that is not assigned yet starts on `today` at the earliest. */
function getStartDate(draft: ProgramDraft, today: CalendarDate): CalendarDate {
  const startDate = draft.startDate ?? today;
  return isAssigned(draft) || startDate > today ? startDate : today;
}

export {
  createBlankDraft,
  createCopyDraft,
  createDraftItem,
  createEditDraft,
  createTemplateDraft,
  createTemplateItems,
  getStartDate,
  isAssigned,
  needsSide,
  toDraftExercise,
};
export type { DosageField, DraftItem, DraftPatient, ProgramDraft };
