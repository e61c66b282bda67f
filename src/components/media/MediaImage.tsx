import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";

import { getMediaFileName } from "@/device/media-cache";
import { useMediaUri } from "@/hooks/media/media-uri";
import { createStyles } from "@/hooks/theme/styles";

type MediaImageProps = Pick<ImageProps, "style" | "contentFit"> & {
  url: string | null;
  /** Leave it out when the text beside the image already describes it. */
  label?: string;
};

/** An image from the server, cached by its content rather than by its signed URL. */
function MediaImage({
  url,
  label = "",
  style,
  contentFit,
}: MediaImageProps): ReactElement {
  const styles = useStyles();
  const uri = useMediaUri(url);
  const cacheKey = url ? getMediaFileName(url) : undefined;

  return (
    <Image
      source={uri ? { uri, cacheKey } : null}
      recyclingKey={cacheKey}
      contentFit={contentFit}
      accessible={label !== ""}
      accessibilityLabel={label}
      style={[styles.image, style]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  image: { backgroundColor: colors.mediaBackground },
}));

export { MediaImage };
