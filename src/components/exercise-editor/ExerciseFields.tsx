import type { ReactElement } from "react";
import { Controller, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/ui/FormTextField";
import { spacing } from "@/constants/theme";
import type { MediaPreparation } from "@/hooks/exercises/media-preparation";
import type { ExerciseFormValues } from "@/utils/exercise-form";

import { MediaField } from "./MediaField";
import { TagFields } from "./TagFields";

type ExerciseFieldsProps = {
  control: Control<ExerciseFormValues>;
  preparation: MediaPreparation;
  /** Ignores touches, so that nothing is edited after an upload has read the form. */
  isLocked: boolean;
};

function ExerciseFields({
  control,
  preparation,
  isLocked,
}: ExerciseFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={[styles.fields, isLocked && styles.locked]}>
      <Controller
        control={control}
        name="media"
        render={({ field: { value: mediaList, onChange } }) => (
          <MediaField
            mediaList={mediaList}
            preparation={preparation}
            onRemove={(removedMedia) =>
              onChange(mediaList.filter((media) => media !== removedMedia))
            }
          />
        )}
      />
      <FormTextField
        control={control}
        name="nameEn"
        direction="ltr"
        label={t("exerciseEditor.fields.nameEn")}
      />
      <FormTextField
        control={control}
        name="nameAr"
        direction="rtl"
        isOptional
        label={t("exerciseEditor.fields.nameAr")}
      />
      <TagFields control={control} />
      <FormTextField
        control={control}
        name="instructionsEn"
        direction="ltr"
        multiline
        isOptional
        label={t("exerciseEditor.fields.instructionsEn")}
        hint={t("exerciseEditor.fields.instructionsHint")}
      />
      <FormTextField
        control={control}
        name="instructionsAr"
        direction="rtl"
        multiline
        isOptional
        label={t("exerciseEditor.fields.instructionsAr")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  locked: { pointerEvents: "none" },
});

export { ExerciseFields };
