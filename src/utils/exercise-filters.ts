import type { Schemas } from "@/api/types";
import type { Language } from "@/i18n/language";

import { getExerciseName } from "./exercise-name";

type Exercise = Schemas["Exercise"];
type SourceFilter = "all" | "builtin" | "mine" | "clinic";
type ExerciseCollection = "favorites" | "recent";

/** An empty array matches everything, and any other matches one of its values. */
type ExerciseFilters = {
  collection: ExerciseCollection | null;
  bodyRegions: Schemas["BodyRegion"][];
  equipment: Schemas["Equipment"][];
  source: SourceFilter;
};

const NO_FILTERS: ExerciseFilters = {
  collection: null,
  bodyRegions: [],
  equipment: [],
  source: "all",
};

function countActiveFilters({
  collection,
  bodyRegions,
  equipment,
  source,
}: ExerciseFilters): number {
  return [
    collection !== null,
    bodyRegions.length > 0,
    equipment.length > 0,
    source !== "all",
  ].filter(Boolean).length;
}

function matchesSource(
  exercise: Exercise,
  source: SourceFilter,
  userId: string
): boolean {
  switch (source) {
    case "all":
      return true;
    case "builtin":
      return exercise.source === "builtin";
    case "mine":
      return exercise.ownerId === userId;
    case "clinic":
      return exercise.clinicShared;
  }
}

/** Applies every filter but `collection`, which is not a property of the exercise. */
function matchesFilters(
  exercise: Exercise,
  { bodyRegions, equipment, source }: ExerciseFilters,
  userId: string
): boolean {
  return (
    (bodyRegions.length === 0 || bodyRegions.includes(exercise.bodyRegion)) &&
    (equipment.length === 0 ||
      equipment.some((value) => exercise.equipment.includes(value))) &&
    matchesSource(exercise, source, userId)
  );
}

function sortByName<Item extends Exercise>(
  exercises: Item[],
  language: Language
): Item[] {
  const collator = new Intl.Collator(language);
  return [...exercises].sort((first, second) =>
    collator.compare(
      getExerciseName(first, language),
      getExerciseName(second, language)
    )
  );
}

export { countActiveFilters, matchesFilters, NO_FILTERS, sortByName };
export type { ExerciseCollection, ExerciseFilters, SourceFilter };
