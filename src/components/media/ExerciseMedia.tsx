import type { ReactElement } from "react";

import type { Schemas } from "@/api/types";
import { useAvailableImageUrls } from "@/hooks/media/available-images";
import { useMediaUri } from "@/hooks/media/media-uri";

import { ImagePager } from "./ImagePager";
import { LoopingVideo } from "./LoopingVideo";
import { MediaFrame } from "./MediaFrame";

type ExerciseMediaProps = { exercise: Schemas["Exercise"]; isPaused?: boolean };

/** The exercise's looping video or its images. It renders nothing when there are neither. */
function ExerciseMedia({
  exercise,
  isPaused,
}: ExerciseMediaProps): ReactElement | null {
  const { mediaKeys, source } = exercise;
  const imageUrls = useAvailableImageUrls(exercise);
  const videoUri = useMediaUri(exercise.videoUrl);

  if (mediaKeys.length === 0) return null;
  return (
    <MediaFrame key={mediaKeys.join()}>
      {videoUri ?
        <LoopingVideo
          uri={videoUri}
          stillUrls={imageUrls}
          hasSound={source === "custom"}
          isPaused={isPaused}
        />
      : <ImagePager urls={imageUrls} />}
    </MediaFrame>
  );
}

export { ExerciseMedia };
