import { useState } from "react";

import { LIMITS } from "@/constants/limits";
import { useAccount } from "@/context/account-context";
import { reportError } from "@/device/error-reporting";
import { compressImage } from "@/device/image-compression";
import type { PickedMedia, PickRequest } from "@/device/media-picker";
import { getDevice } from "@/device/services";
import {
  useCancelableTask,
  type TaskOptions,
} from "@/hooks/app/cancelable-task";
import { pickMedia } from "@/hooks/media/pick-media";
import { i18n } from "@/i18n";
import type { LocalMedia, MediaKind } from "@/utils/exercise-form";

import { getDraftDirectory, storeDraftFile } from "./draft-files";

type MediaPreparation = {
  addMedia: (request: PickRequest) => Promise<void>;
  /** Null while nothing is being prepared. */
  progress: { kind: MediaKind; fraction: number } | null;
  failure: { message: string; retry?: () => void } | null;
  cancelPreparation: () => void;
};

/** Returns the refusal for a video over the limit, which applies to the nearest second. */
function getDurationError({ durationMs }: PickedMedia): string | null {
  const seconds = Math.round((durationMs ?? 0) / 1000);
  if (seconds <= LIMITS.videoSeconds) return null;
  return i18n.t("exerciseEditor.errors.videoTooLong", {
    seconds,
  });
}

async function compressMedia(
  kind: MediaKind,
  uri: string,
  options: TaskOptions
): Promise<string> {
  if (kind === "image") return (await compressImage(uri)).uri;
  return getDevice().videoCompressor.compressVideo(uri, options);
}

function isOversized({ path }: LocalMedia): boolean {
  return getDevice().fileStorage.getByteCount(path) > LIMITS.videoBytes;
}

/** Picks, checks, compresses and stores media for an exercise, then passes it to `onPrepared`. */
function useMediaPreparation(
  exerciseId: string,
  onPrepared: (media: LocalMedia[]) => void
): MediaPreparation {
  const directory = getDraftDirectory(useAccount().userId, exerciseId);
  const { runTask, fraction, cancelTask } = useCancelableTask();
  const [pendingKind, setPendingKind] = useState<MediaKind>("video");
  const [failure, setFailure] = useState<MediaPreparation["failure"]>(null);

  function handleError(error: unknown, retry: () => void): void {
    reportError(error);
    setFailure({
      message: i18n.t("exerciseEditor.errors.unreadableMedia"),
      retry,
    });
  }

  async function prepareFiles(
    kind: MediaKind,
    files: PickedMedia[]
  ): Promise<void> {
    setFailure(null);
    setPendingKind(kind);
    try {
      const media = await runTask(async (options) => {
        const storedMedia: LocalMedia[] = [];
        // One at a time, because a decoded photo can take 200 MB of memory.
        for (const { uri } of files) {
          const compressedUri = await compressMedia(kind, uri, options);
          storedMedia.push(
            await storeDraftFile(directory, kind, compressedUri)
          );
          options.onProgress(storedMedia.length / files.length);
        }
        return storedMedia;
      });
      if (media?.some(isOversized)) {
        setFailure({ message: i18n.t("errors.codes.video_too_large") });
      } else if (media) {
        onPrepared(media);
      }
    } catch (error) {
      handleError(error, () => prepareFiles(kind, files));
    }
  }

  async function addMedia(request: PickRequest): Promise<void> {
    try {
      const files = await pickMedia(request);
      if (!files[0]) return;
      const message = getDurationError(files[0]);
      if (message) return setFailure({ message });
      await prepareFiles(request.kind, files);
    } catch (error) {
      handleError(error, () => addMedia(request));
    }
  }

  return {
    addMedia,
    progress: fraction === null ? null : { kind: pendingKind, fraction },
    failure,
    cancelPreparation: cancelTask,
  };
}

export { useMediaPreparation };
export type { MediaPreparation };
