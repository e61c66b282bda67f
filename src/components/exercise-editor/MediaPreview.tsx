import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { LoopingVideo } from "@/components/media/LoopingVideo";
import { MediaFrame } from "@/components/media/MediaFrame";
import { MediaImage } from "@/components/media/MediaImage";
import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/constants/theme";
import { getDevice } from "@/device/services";
import { isLocalMedia, type FormMedia } from "@/utils/exercise-form";

type MediaPreviewProps = {
  media: FormMedia;
  removeLabel: string;
  onRemove: () => void;
};

function MediaPreview({
  media,
  removeLabel,
  onRemove,
}: MediaPreviewProps): ReactElement {
  const uri =
    isLocalMedia(media) ?
      getDevice().fileStorage.getUri(media.path)
    : media.url;

  return (
    <MediaFrame>
      {uri && media.kind === "video" ?
        <LoopingVideo uri={uri} hasSound />
      : <MediaImage
          url={uri}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      }
      <IconButton
        variant="overlay"
        icon="xmark"
        label={removeLabel}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: "absolute", top: spacing.sm, end: spacing.sm },
});

export { MediaPreview };
