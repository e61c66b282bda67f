import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { radius, spacing, type Tone, tones } from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";

type TagProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: "regular" | "large";
  style?: StyleProp<ViewStyle>;
};

function Tag({
  label,
  tone = "neutral",
  icon,
  size = "regular",
  style,
}: TagProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];

  // The outer row keeps the fill as wide as its text in both row and column parents.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={11} color={foreground} />}
        <AppText
          variant={size === "large" ? "label" : "caption"}
          weight="medium"
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  tag: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.cell,
  },
  label: { flexShrink: 1 },
});

export { Tag };
