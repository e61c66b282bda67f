import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { radius, sizes, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Use `radio` or `checkbox` when a press changes `isSelected`. */
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  /** Shows only the icon; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  "aria-label"?: string;
};

function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  role = "button",
  isSelected = false,
  isLabelHidden = false,
  "aria-label": accessibleName = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "background" : "text";

  return (
    <SpringPressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={13} color={color} />}
        {!isLabelHidden && (
          <AppText
            variant="label"
            weight="medium"
            color={color}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={11} color={color} />}
      </View>
    </SpringPressable>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: { maxWidth: "100%", paddingVertical: spacing.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  selectedChip: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));

export { Chip };
