import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useExerciseUsage } from "@/hooks/exercises/exercise";

/** Says how many active programs an edit of the exercise affects, if any. */
function UsageBanner({
  exerciseId,
}: {
  exerciseId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const count = useExerciseUsage(exerciseId).data?.activeProgramCount;

  if (!count) return null;
  return <Banner message={t("exerciseEditor.usage", { count })} />;
}

export { UsageBanner };
