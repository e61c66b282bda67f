import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import birdDogImage from "@/assets/images/welcome/bird-dog.webp";
import kneeExtensionImage from "@/assets/images/welcome/seated-knee-extension.webp";
import { Icon } from "@/components/ui/Icon";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

/** Decorative tiles that take the height that the screen has left. */
function WelcomeCollage(): ReactElement {
  const styles = useStyles();
  const imageProps = {
    contentFit: "contain",
    accessibilityLabel: "",
    style: styles.image,
  } as const;

  return (
    <View aria-hidden style={styles.collage}>
      <View style={[styles.row, styles.tallRow]}>
        <View style={[styles.tile, styles.messagesTile]}>
          <Icon name="comments" size={40} color="onAccent" />
        </View>
        <View style={[styles.tile, styles.wideTile]}>
          <Image {...imageProps} source={kneeExtensionImage} />
        </View>
      </View>
      <View style={styles.row}>
        <View style={[styles.tile, styles.wideTile]}>
          <Image {...imageProps} source={birdDogImage} />
        </View>
        <View style={[styles.tile, styles.progressTile]}>
          <ProgressRing progress={0.75} size={56} strokeWidth={7}>
            <Icon name="check" size={20} color="info" />
          </ProgressRing>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  collage: { flexGrow: 1, gap: spacing.sm, minHeight: 160 },
  row: { flex: 2, flexDirection: "row", gap: spacing.sm, minHeight: 72 },
  tallRow: { flex: 3 },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.mediaBackground,
  },
  wideTile: { flex: 2 },
  messagesTile: { borderColor: colors.accent, backgroundColor: colors.accent },
  progressTile: {
    borderColor: colors.infoSubtle,
    backgroundColor: colors.infoSubtle,
  },
  image: { position: "absolute", width: "88%", height: "88%" },
}));

export { WelcomeCollage };
