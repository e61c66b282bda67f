import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { type ColorName, radius, sizes } from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";

const VARIANTS = {
  plain: { foreground: "text", background: null },
  secondary: { foreground: "text", background: "field" },
  primary: { foreground: "onAccent", background: "accent" },
  overlay: { foreground: "onScrim", background: "scrim" },
} as const;

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  size = sizes.touchTarget,
  color,
  isOutlined,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];

  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      pressedScale={0.9}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.4)}
        color={color ?? foreground}
        isOutlined={isOutlined}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});

export { IconButton };
