import type { ReactElement } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";

const VARIANTS = {
  primary: { foreground: "onAccent", background: "accent" },
  secondary: { foreground: "text", background: "field" },
  danger: { foreground: "danger", background: "dangerSubtle" },
  text: { foreground: "accentText", background: null },
  dangerText: { foreground: "danger", background: null },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "small";
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  "aria-label": accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  const isSmall = size === "small";
  const iconSize = isSmall ? 14 : 16;

  function handlePress(): void {
    if (!isBusy) {
      onPress();
    }
  }

  return (
    <SpringPressable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        background && [styles[size], { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={iconSize} color={foreground} />
      )}
      <AppText
        variant={isSmall ? "label" : "body"}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSize} color={foreground} />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    // A label that wraps would overflow the ends of a pill.
    borderRadius: (sizes.button + spacing.xs) / 2,
  },
  regular: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  small: { paddingHorizontal: spacing.md + 2 },
  label: { flexShrink: 1 },
});

export { Button };
