import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { darkColors, spacing } from "@/constants/theme";
import { useZoomGesture } from "@/hooks/messages/zoom-gesture";
import { useDirection } from "@/i18n/language";
import type { Attachment } from "@/utils/thread-rows";
import { fitSize } from "@/utils/zoom";

import { AttachmentImage } from "./AttachmentImage";

type ImageViewerProps = { attachment: Attachment; onClose: () => void };

/** A zoomable full-screen image, dark in both themes. It is open while mounted. */
function ImageViewer({ attachment, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const viewport = useSafeAreaFrame();
  const imageSize = fitSize(attachment, viewport);
  const { gesture, animatedStyle, isZoomed, toggleZoom } = useZoomGesture(
    imageSize,
    viewport
  );

  return (
    <Modal
      aria-label={t("messages.photo")}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* A modal is a native window of its own, outside the app's gesture root and direction. */}
      <GestureHandlerRootView
        style={styles.backdrop}
        onAccessibilityEscape={onClose}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={[styles.content, animatedStyle]}>
              <AttachmentImage
                attachment={attachment}
                allowDownscaling={false}
                style={imageSize}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View
          style={[styles.toolbar, { direction, top: insets.top + spacing.sm }]}
        >
          <IconButton
            icon="xmark"
            variant="overlay"
            label={t("common.close")}
            onPress={onClose}
          />
          <IconButton
            icon={isZoomed ? "magnifying-glass-minus" : "magnifying-glass-plus"}
            variant="overlay"
            label={t(
              isZoomed ? "messages.viewer.zoomOut" : "messages.viewer.zoomIn"
            )}
            onPress={toggleZoom}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: darkColors.background },
  viewport: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  content: { pointerEvents: "none" },
  toolbar: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});

export { ImageViewer };
