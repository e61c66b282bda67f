import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { translateErrorCode } from "@/api/errors";
import { TaskProgress } from "@/components/exercises/TaskProgress";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAccount } from "@/context/account-context";
import { useExerciseDrafts } from "@/context/exercise-draft-store";
import { deleteUnusedDraftFiles } from "@/hooks/exercises/draft-files";
import { useExerciseUpload } from "@/hooks/exercises/exercise-upload";
import { useMediaPreparation } from "@/hooks/exercises/media-preparation";
import { useLeaveGuard } from "@/hooks/navigation/leave-guard";
import {
  exerciseFormSchema,
  type ExerciseFormValues,
} from "@/utils/exercise-form";

import { ExerciseFields } from "./ExerciseFields";
import { UsageBanner } from "./UsageBanner";

type ExerciseFormProps = {
  exerciseId: string;
  isNew: boolean;
  initialValues: Partial<ExerciseFormValues>;
};

function ExerciseForm({
  exerciseId,
  isNew,
  initialValues,
}: ExerciseFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const form = useForm<ExerciseFormValues>({
    resolver: zodResolver(exerciseFormSchema),
    defaultValues: initialValues,
  });
  const preparation = useMediaPreparation(exerciseId, (addedMedia) =>
    form.setValue("media", [...form.getValues("media"), ...addedMedia], {
      shouldDirty: true,
    })
  );
  const { uploadExercise, fraction, cancelUpload } = useExerciseUpload();
  const storedDraft = useExerciseDrafts().find(({ id }) => id === exerciseId);
  const isPreparing = preparation.progress !== null;
  const { allowLeaving } = useLeaveGuard(form.formState.isDirty || isPreparing);

  useEffect(
    () => () => deleteUnusedDraftFiles(userId, exerciseId),
    [userId, exerciseId]
  );

  async function saveExercise(values: ExerciseFormValues): Promise<void> {
    Keyboard.dismiss();
    // The upload stores these values as a draft first, so they no longer count as unsaved.
    form.reset(values);
    if (!(await uploadExercise({ id: exerciseId, isNew, values }))) return;
    allowLeaving();
    navigation.dispatch(
      isNew ?
        StackActions.replace("ExerciseDetail", { exerciseId })
      : StackActions.pop()
    );
  }

  const footer =
    fraction !== null ?
      <TaskProgress
        label={t("exerciseEditor.uploading")}
        fraction={fraction}
        onCancel={cancelUpload}
      />
    : <>
        {storedDraft && (
          <Banner
            tone={storedDraft.errorCode ? "danger" : "info"}
            title={
              storedDraft.errorCode ?
                translateErrorCode(storedDraft.errorCode)
              : undefined
            }
            message={t("exerciseEditor.draft.kept")}
          />
        )}
        <Button
          label={t(
            storedDraft?.errorCode ? "common.retry" : "exerciseEditor.save"
          )}
          isDisabled={isPreparing}
          onPress={form.handleSubmit(saveExercise)}
        />
      </>;

  return (
    <Screen
      variant="form"
      header={
        <ScreenHeader
          variant="close"
          title={t(isNew ? "library.newExercise" : "exerciseEditor.editTitle")}
        />
      }
      footer={footer}
    >
      {!isNew && <UsageBanner exerciseId={exerciseId} />}
      <ExerciseFields
        control={form.control}
        preparation={preparation}
        isLocked={fraction !== null}
      />
    </Screen>
  );
}

export { ExerciseForm };
