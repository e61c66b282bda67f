import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/ui/Tag";
import { useUser } from "@/context/user-context";

type ScoreTagsProps = { pain: number; difficulty: number };

/** Pain at or above the therapist's threshold is highlighted. */
function ScoreTags({ pain, difficulty }: ScoreTagsProps): ReactElement {
  const { t } = useTranslation();
  const { profile } = useUser();
  const isPainHigh = profile !== null && pain >= profile.painThreshold;

  return (
    <>
      <Tag
        label={t("progress.painScore", { pain })}
        tone={isPainHigh ? "danger" : "neutral"}
        icon={isPainHigh ? "bolt" : undefined}
      />
      <Tag label={t("progress.difficultyScore", { difficulty })} />
    </>
  );
}

export { ScoreTags };
