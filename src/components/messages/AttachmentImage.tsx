import { Image, type ImageProps } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useConnectionStatus } from "@/api/connection";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { spacing } from "@/constants/theme";
import { getMediaFileName } from "@/device/media-cache";
import { getDevice } from "@/device/services";
import { useMediaUri } from "@/hooks/media/media-uri";
import { createStyles } from "@/hooks/theme/styles";
import type { Attachment } from "@/utils/thread-rows";

type AttachmentImageProps = Pick<ImageProps, "allowDownscaling"> & {
  attachment: Attachment;
  style: StyleProp<ViewStyle>;
};

/** One view shows a queued attachment and then the stored one, so delivery causes no flicker. */
function AttachmentImage({
  attachment,
  allowDownscaling,
  style,
}: AttachmentImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const url = "url" in attachment ? attachment.url : null;
  const mediaUri = useMediaUri(url);
  const uri =
    "path" in attachment ?
      getDevice().fileStorage.getUri(attachment.path)
    : mediaUri;

  // A reconnection or a newly signed URL is a new attempt.
  const attemptKey = `${useConnectionStatus()} ${uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      {uri === null || failedAttemptKey === attemptKey ?
        <>
          <Icon name="image" size={24} color="textMuted" isOutlined />
          <AppText variant="caption" color="textMuted" align="center">
            {t("messages.viewer.unavailable")}
          </AppText>
        </>
      : <Image
          source={{ uri, cacheKey: url ? getMediaFileName(url) : undefined }}
          allowDownscaling={allowDownscaling}
          accessibilityLabel={t("messages.photo")}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      }
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    overflow: "hidden",
    backgroundColor: colors.field,
  },
}));

export { AttachmentImage };
