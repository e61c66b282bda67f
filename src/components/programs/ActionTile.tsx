import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { maxFontScales, radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

const FOREGROUND_COLORS = {
  primary: "onAccent",
  secondary: "text",
  danger: "danger",
} as const;

type ActionTileProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof FOREGROUND_COLORS;
  isDisabled?: boolean;
};

/** One of a row of equally wide buttons, with its icon above its label. */
function ActionTile({
  icon,
  label,
  onPress,
  variant = "secondary",
  isDisabled,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const color = FOREGROUND_COLORS[variant];

  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, variant === "primary" && styles.primaryTile]}
    >
      <Icon name={icon} size={17} color={color} />
      <AppText
        variant="caption"
        weight="medium"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  primaryTile: { backgroundColor: colors.accent },
}));

export { ActionTile };
