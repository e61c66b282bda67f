import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { type Tone, tones } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/layout/large-text";
import { useColors } from "@/hooks/theme/colors";

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

/** An icon on a tinted rounded square. It is decorative, so it leaves its width to large text. */
function IconTile({
  icon,
  tone = "neutral",
  size = 34,
}: IconTileProps): ReactElement | null {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];

  if (isLargeText) return null;

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.44)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});

export { IconTile };
