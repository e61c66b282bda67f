import type { Schemas } from "@/api/types";
import type { Language } from "@/i18n/language";

import { pickTranslation } from "./bilingual";

/** Returns the name for use inside a sentence. On its own, show it with `BilingualText`. */
function getExerciseName(
  { nameEn, nameAr }: Pick<Schemas["Exercise"], "nameEn" | "nameAr">,
  language: Language
): string {
  return pickTranslation({ en: nameEn, ar: nameAr }, language).text;
}

export { getExerciseName };
