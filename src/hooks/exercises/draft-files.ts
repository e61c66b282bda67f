import { randomUUID } from "expo-crypto";

import {
  exerciseDraftActions,
  getExerciseDraft,
} from "@/context/exercise-draft-store";
import { isDatabaseOpen } from "@/db/account-database";
import { getAccountDirectory } from "@/device/account-files";
import { reportError } from "@/device/error-reporting";
import { getDevice } from "@/device/services";
import {
  isLocalMedia,
  type LocalMedia,
  type MediaKind,
} from "@/utils/exercise-form";

const FILE_EXTENSIONS = { image: "jpg", video: "mp4" };

function getDraftDirectory(userId: string, exerciseId: string): string {
  return `${getAccountDirectory(userId, "drafts")}/${exerciseId}`;
}

/** Copies the file at `uri` out of the cache, which the system may empty before the upload. */
async function storeDraftFile(
  directory: string,
  kind: MediaKind,
  uri: string
): Promise<LocalMedia> {
  const path = `${directory}/${randomUUID()}.${FILE_EXTENSIONS[kind]}`;
  await getDevice().fileStorage.copyFile(uri, path);
  return { kind, path };
}

/** Deletes an exercise's local files, except those that its stored draft refers to. */
function deleteUnusedDraftFiles(userId: string, exerciseId: string): void {
  // After a forced sign-out the drafts are unreadable, but their files are still in use.
  if (!isDatabaseOpen()) return;
  const { fileStorage } = getDevice();
  const directory = getDraftDirectory(userId, exerciseId);
  const usedMedia = getExerciseDraft(exerciseId)?.values.media ?? [];
  const usedPaths = usedMedia.filter(isLocalMedia).map(({ path }) => path);

  for (const fileName of fileStorage.listFileNames(directory)) {
    const path = `${directory}/${fileName}`;
    if (!usedPaths.includes(path))
      fileStorage.deleteFile(path).catch(reportError);
  }
}

function deleteExerciseDraft(userId: string, exerciseId: string): void {
  exerciseDraftActions.removeDraft(exerciseId);
  getDevice()
    .fileStorage.deleteDirectory(getDraftDirectory(userId, exerciseId))
    .catch(reportError);
}

export {
  deleteExerciseDraft,
  deleteUnusedDraftFiles,
  getDraftDirectory,
  storeDraftFile,
};
