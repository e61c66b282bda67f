import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { darkColors, maxFontScales, radius, spacing } from "@/constants/theme";

import { MediaImage } from "./MediaImage";

/** Fills its parent with one of `urls` at a time. The buttons wrap around at both ends. */
function ImagePager({ urls }: { urls: string[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const index = Math.min(selectedIndex, urls.length - 1);

  function moveIndex(offset: number): void {
    setSelectedIndex((index + offset + urls.length) % urls.length);
  }

  return (
    <>
      <MediaImage
        url={urls[index] ?? null}
        label={t("media.imagePosition", {
          position: index + 1,
          total: urls.length,
        })}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      {urls.length > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            color="onScrim"
            label={t("media.previousImage")}
            onPress={() => moveIndex(-1)}
          />
          <AppText
            aria-hidden
            variant="label"
            weight="semibold"
            color="onScrim"
            direction="ltr"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {index + 1}/{urls.length}
          </AppText>
          <IconButton
            icon="chevron-right"
            color="onScrim"
            label={t("media.nextImage")}
            onPress={() => moveIndex(1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    end: spacing.sm,
    bottom: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.pill,
    // The light theme's scrim gives the counter too little contrast over a pale image.
    backgroundColor: darkColors.scrim,
  },
});

export { ImagePager };
