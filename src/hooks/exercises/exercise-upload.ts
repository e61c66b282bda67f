import { useQueryClient } from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { getErrorCode } from "@/api/errors";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";
import { uploadMedia } from "@/api/upload";
import { useAccount } from "@/context/account-context";
import {
  exerciseDraftActions,
  getExerciseDraft,
  type ExerciseDraft,
} from "@/context/exercise-draft-store";
import { showToast } from "@/context/toast-store";
import {
  useCancelableTask,
  type TaskOptions,
} from "@/hooks/app/cancelable-task";
import { i18n } from "@/i18n";
import { isLocalMedia, type FormMedia } from "@/utils/exercise-form";

import { deleteExerciseDraft } from "./draft-files";

type Exercise = Schemas["Exercise"];
type UploadRequest = Omit<ExerciseDraft, "errorCode">;

type ExerciseUpload = {
  /** Resolves to null after a failure or a cancellation, either of which leaves a stored draft. */
  uploadExercise: (request: UploadRequest) => Promise<Exercise | null>;
  /** Null while nothing is being uploaded. */
  fraction: number | null;
  cancelUpload: () => void;
};

/** The queries whose data embeds exercises. */
const EXERCISE_QUERY_KEYS = [
  queryKeys.exercises,
  queryKeys.allPrograms,
  queryKeys.templates,
];

/** Returns the key of each of `mediaList`, uploading the files that have none. */
async function uploadLocalMedia(
  mediaList: FormMedia[],
  { signal, onProgress }: TaskOptions
): Promise<string[]> {
  const keys: string[] = [];
  const options: TaskOptions = {
    signal,
    onProgress: (fraction) =>
      onProgress((keys.length + fraction) / mediaList.length),
  };
  for (const media of mediaList) {
    keys.push(
      isLocalMedia(media) ? await uploadMedia(media.path, options) : media.key
    );
  }
  return keys;
}

async function sendExercise(
  { id, isNew, values }: UploadRequest,
  isRetry: boolean,
  options: TaskOptions
): Promise<Exercise> {
  const { signal } = options;
  const { media, ...fields } = values;
  const body = { ...fields, mediaKeys: await uploadLocalMedia(media, options) };

  if (isNew) {
    const exercise = await readData(
      getApi().POST("/exercises", { body: { ...body, id }, signal })
    );
    // If an earlier attempt created the exercise, the server has returned it without later edits.
    if (!isRetry) return exercise;
  }
  return readData(
    getApi().PATCH("/exercises/{id}", {
      params: { path: { id } },
      body,
      signal,
    })
  );
}

/** Stores a draft before each upload and deletes it after a success, so an interruption loses nothing. */
function useExerciseUpload(): ExerciseUpload {
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  const { runTask, fraction, cancelTask } = useCancelableTask();

  function finishUpload(exercise: Exercise): void {
    deleteExerciseDraft(userId, exercise.id);
    queryClient.setQueryData(queryKeys.exercise(exercise.id), exercise);
    for (const queryKey of EXERCISE_QUERY_KEYS) {
      void queryClient.invalidateQueries({ queryKey });
    }
    showToast({ message: i18n.t("exerciseEditor.saved") });
  }

  async function uploadExercise(
    request: UploadRequest
  ): Promise<Exercise | null> {
    const isRetry = getExerciseDraft(request.id) !== undefined;
    exerciseDraftActions.storeDraft({ ...request, errorCode: null });
    try {
      const exercise = await runTask((options) =>
        sendExercise(request, isRetry, options)
      );
      if (exercise) finishUpload(exercise);
      return exercise;
    } catch (error) {
      exerciseDraftActions.storeDraft({
        ...request,
        errorCode: getErrorCode(error),
      });
      return null;
    }
  }

  return { uploadExercise, fraction, cancelUpload: cancelTask };
}

export { useExerciseUpload };
