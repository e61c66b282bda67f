import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { clamp } from "react-native-reanimated";

import { SpringPressable } from "@/components/ui/SpringPressable";
import { spacing } from "@/constants/theme";
import type { Attachment } from "@/utils/thread-rows";

import { AttachmentImage } from "./AttachmentImage";

type MessageAttachmentProps = { attachment: Attachment; onPress: () => void };

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

function MessageAttachment({
  attachment,
  onPress,
}: MessageAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const aspectRatio = clamp(
    attachment.width / attachment.height,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO
  );

  return (
    <SpringPressable
      aria-label={t("messages.viewer.open")}
      onPress={onPress}
      pressedScale={0.985}
      style={styles.button}
    >
      <AttachmentImage
        attachment={attachment}
        style={[styles.image, { aspectRatio }]}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.xs, paddingBottom: 0 },
  image: { width: "100%", borderRadius: 14 },
});

export { MessageAttachment };
