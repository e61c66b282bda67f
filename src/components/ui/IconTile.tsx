import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { type Tone, tones } from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

/** An icon on a tinted rounded square. */
function IconTile({
  icon,
  tone = "neutral",
  size = 34,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];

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
