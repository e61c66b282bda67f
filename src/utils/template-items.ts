import type { Schemas } from "@/api/types";

type TemplateSourceItem = Schemas["ExerciseDosage"] & { side: Schemas["Side"] };

/** Keeps the exercise and dosage of an item, and nothing that belongs to its patient. */
function toTemplateItem({
  exerciseId,
  sets,
  reps,
  holdSec,
  perDay,
  daysOfWeek,
  side,
}: TemplateSourceItem): Schemas["TemplateItemCreateRequest"] {
  return {
    exerciseId,
    sets,
    reps,
    holdSec,
    perDay,
    daysOfWeek,
    side: side === "left" || side === "right" ? "one_side" : side,
  };
}

export { toTemplateItem };
export type { TemplateSourceItem };
