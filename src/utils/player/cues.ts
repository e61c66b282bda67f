import type { Schemas } from "@/api/types";
import { i18n } from "@/i18n";
import type { Language } from "@/i18n/language";
import {
  pickInstructions,
  pickTranslation,
  splitSteps,
} from "@/utils/bilingual";
import { formatDosage, formatSide } from "@/utils/dosage";

import {
  type CurrentItem,
  getCurrentSide,
  getSetNumber,
  type Phase,
  type SessionItem,
} from "./session";

/** Each utterance has its own language, since an exercise may exist only in English. */
type Utterance = { text: string; language: Language };

function listCueSentences(
  phase: Phase,
  item: SessionItem,
  language: Language
): (string | null)[] {
  const t = i18n.getFixedT(language);
  const side = formatSide(getCurrentSide(item), language);
  switch (phase) {
    case "ready":
      return [
        side,
        formatDosage({ ...item, perDay: 1 }, language, "spoken"),
        t("player.readyHint"),
      ];
    case "reps":
      return [
        side,
        item.sets > 1 ?
          t("player.set", { number: getSetNumber(item), total: item.sets })
        : null,
        t("dosage.times", { count: item.reps }),
      ];
    case "switchSides":
      return [t("player.phases.switchSides"), side];
    default:
      return [t(`player.phases.${phase}`)];
  }
}

/** Returns what is spoken when `phase` begins. The exercise is named before its first set. */
function buildCue(
  phase: Phase,
  item: CurrentItem | undefined,
  language: Language
): Utterance[] {
  if (!item)
    return [
      { text: i18n.getFixedT(language)("player.phases.finished"), language },
    ];

  const { exercise } = item;
  const text = listCueSentences(phase, item, language)
    .filter(Boolean)
    .join(". ");
  const isIntroduction =
    phase === "ready" || (phase === "reps" && item.finishedSetCount === 0);
  if (!isIntroduction) return [{ text, language }];

  const name = pickTranslation(
    { en: exercise.nameEn, ar: exercise.nameAr },
    language
  );
  return [
    { text: name.text, language: name.language },
    { text, language },
  ];
}

function buildStepUtterances(
  exercise: Schemas["Exercise"],
  language: Language
): Utterance[] {
  const instructions = pickInstructions(exercise, language);
  return splitSteps(instructions.text).map((text) => ({
    text,
    language: instructions.language,
  }));
}

export type { Utterance };
export { buildCue, buildStepUtterances };
