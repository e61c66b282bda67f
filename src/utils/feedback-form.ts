import { z } from "zod";

import { i18n } from "@/i18n";

import { optionalTextSchema } from "./field-schemas";

const SCORE_RANGES = {
  pain: { min: 0, max: 10 },
  difficulty: { min: 1, max: 5 },
} as const;

type ScoreName = keyof typeof SCORE_RANGES;

function createScoreSchema(name: ScoreName): z.ZodNumber {
  const { min, max } = SCORE_RANGES[name];
  return z
    .number({
      error: () => i18n.t("today.feedback.scoreRequired", { min, max }),
    })
    .min(min)
    .max(max);
}

const feedbackSchema = z.object({
  pain: createScoreSchema("pain"),
  difficulty: createScoreSchema("difficulty"),
  comment: optionalTextSchema,
});

type FeedbackAnswers = z.infer<typeof feedbackSchema>;

export type { FeedbackAnswers, ScoreName };
export { feedbackSchema, SCORE_RANGES };
