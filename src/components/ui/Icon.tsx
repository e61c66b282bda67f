import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";
import { useDirection } from "@/i18n/language";

/** The name of a free FontAwesome 6 icon. */
type IconName = string;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Uses the regular style, which only some free icons have. */
  isOutlined?: boolean;
};

const HORIZONTAL_ARROW_PATTERN = /^(arrow|chevron|angle|caret)-(left|right)/;

/** A decorative icon. Name arrows as in a left-to-right layout; they mirror in Arabic. */
function Icon({
  name,
  size = 16,
  color = "text",
  isOutlined = false,
}: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored =
    useDirection() === "rtl" && HORIZONTAL_ARROW_PATTERN.test(name);

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <FontAwesome6
        name={name}
        size={size}
        color={colors[color]}
        solid={!isOutlined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

export { Icon };
export type { IconName };
