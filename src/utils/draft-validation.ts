import { z } from "zod";

import { DOSAGE_RANGES } from "@/constants/limits";
import { i18n } from "@/i18n";
import { formatDate } from "@/i18n/format";
import type { Language } from "@/i18n/language";

import type { CalendarDate } from "./calendar-date";
import { parseInteger } from "./digits";
import { optionalNameSchema, optionalTextSchema } from "./field-schemas";
import {
  getStartDate,
  type DosageField,
  type DraftItem,
  type ProgramDraft,
} from "./program-draft";

function createDosageSchema(field: DosageField): z.ZodType<number, string> {
  const { min, max } = DOSAGE_RANGES[field];
  const error = (): string => i18n.t("builder.errors.range", { min, max });
  return z
    .string()
    .transform(parseInteger)
    .pipe(z.number({ error }).min(min, { error }).max(max, { error }));
}

const noteSchema = optionalTextSchema.transform((note) => note || null);

const itemSchema = z
  .object({
    id: z.string(),
    exercise: z.object({ id: z.string() }),
    sets: createDosageSchema("sets"),
    reps: createDosageSchema("reps"),
    holdSec: createDosageSchema("holdSec"),
    perDay: createDosageSchema("perDay"),
    daysOfWeek: z
      .array(z.number())
      .min(1, { error: () => i18n.t("builder.errors.noDays") }),
    side: z.enum(["left", "right", "both", "none"], {
      error: () => i18n.t("builder.errors.noSide"),
    }),
    note: noteSchema,
  })
  .transform(({ exercise, ...item }) => ({ ...item, exerciseId: exercise.id }));

const detailsSchema = z
  .object({
    title: optionalNameSchema,
    notes: noteSchema,
    startDate: z.string(),
    endDate: z.string().nullable(),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ["endDate"],
    error: () => i18n.t("errors.codes.before_start_date"),
  });

type DraftDetails = z.input<typeof detailsSchema>;
type ValidItem = z.output<typeof itemSchema>;
/** A valid draft, in the shape that the API takes. */
type ProgramContent = z.output<typeof detailsSchema> & { items: ValidItem[] };
type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

function getFieldErrors<Values>(
  schema: z.ZodType,
  values: Values
): FieldErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path: [field], message }) => [field, message])
  );
}

function getItemErrors(item: DraftItem): FieldErrors<DraftItem> {
  return getFieldErrors(itemSchema, item);
}

function getDetailErrors(details: DraftDetails): FieldErrors<DraftDetails> {
  return getFieldErrors(detailsSchema, details);
}

function isItemValid(item: DraftItem): boolean {
  return itemSchema.safeParse(item).success;
}

function parseValidItems(items: DraftItem[]): ValidItem[] {
  return items.flatMap((item) => itemSchema.safeParse(item).data ?? []);
}

/** The title of a program whose title was left empty, in the patient's `language`. */
function getDefaultTitle(startDate: CalendarDate, language: Language): string {
  return i18n.getFixedT(language)("builder.defaultTitle", {
    date: formatDate(startDate, language, "short"),
  });
}

/** Returns the content to save, or null if a field of `draft` is invalid. */
function parseDraft(
  draft: ProgramDraft,
  patient: { today: CalendarDate; language: Language }
): ProgramContent | null {
  const startDate = getStartDate(draft, patient.today);
  const details = detailsSchema.safeParse({ ...draft, startDate }).data;
  const items = parseValidItems(draft.items);
  if (!details || items.length < draft.items.length) return null;

  const title = details.title || getDefaultTitle(startDate, patient.language);
  return { ...details, title, items };
}

export {
  getDefaultTitle,
  getDetailErrors,
  getItemErrors,
  isItemValid,
  parseDraft,
  parseValidItems,
};
export type { ProgramContent };
