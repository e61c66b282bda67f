import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { CountBadge } from "@/components/ui/CountBadge";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { UserText } from "@/components/ui/UserText";
import { maxFontScales, radius, sizes, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type SegmentedTabsProps<Value> = {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label?: string;
  /** Use `radio` when the control sets a value instead of switching views. */
  role?: "tab" | "radio";
  style?: StyleProp<ViewStyle>;
};

const TRACK_PADDING = 3;

/** Built from views because the native segmented control loses its highlight in Arabic. */
function SegmentedTabs<Value extends string | number>({
  options,
  value,
  onChange,
  label,
  role = "tab",
  style,
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View
      role={role === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role={role}
            aria-selected={role === "tab" ? isSelected : undefined}
            aria-checked={role === "radio" ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <UserText
                variant="label"
                weight="medium"
                color={isSelected ? "text" : "textMuted"}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScales.compact}
                style={styles.label}
              >
                {option.label}
              </UserText>
            </View>
            <View style={styles.badge}>
              <CountBadge count={option.badgeCount ?? 0} />
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: "row",
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget + spacing.sm,
    minHeight: sizes.touchTarget,
    padding: TRACK_PADDING,
  },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: radius.card - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.raised },
  label: { flexShrink: 1 },
  badge: { position: "absolute", top: -spacing.sm, end: -spacing.xs },
}));

export { SegmentedTabs };
