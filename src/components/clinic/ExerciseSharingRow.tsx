import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ExerciseThumbnail } from "@/components/programs/ExerciseThumbnail";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Tag } from "@/components/ui/Tag";
import { useSetExerciseSharing } from "@/hooks/exercises/exercise-sharing";
import { useLanguage } from "@/i18n/language";
import { pickTranslation } from "@/utils/bilingual";

type ExerciseSharingRowProps = { exercise: Schemas["Exercise"] };

function ExerciseSharingRow({
  exercise,
}: ExerciseSharingRowProps): ReactElement {
  const { t } = useTranslation();
  const setSharing = useSetExerciseSharing();
  const name = pickTranslation(
    { en: exercise.nameEn, ar: exercise.nameAr },
    useLanguage()
  );

  return (
    <SwitchRow
      leading={<ExerciseThumbnail url={exercise.thumbnailUrl} width={56} />}
      title={name.text}
      tag={name.isFallback && <Tag label={t("common.englishTag")} />}
      value={
        setSharing.isPending ?
          setSharing.variables.isShared
        : exercise.clinicShared
      }
      onChange={(isShared) =>
        setSharing.mutate({ exerciseId: exercise.id, isShared })
      }
    />
  );
}

export { ExerciseSharingRow };
