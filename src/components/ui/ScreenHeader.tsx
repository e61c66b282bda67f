import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BackButton } from "@/components/ui/BackButton";
import { UserText } from "@/components/ui/UserText";
import { maxFontScales, sizes, spacing } from "@/constants/theme";

type ScreenHeaderProps = {
  title?: string;
  /** Shown above a large title, and below a centered one. */
  subtitle?: string;
  /** `large` is for the root of a tab. The others center the title beside their button. */
  variant?: "large" | "back" | "close";
  /** Defaults to going back in the navigator. */
  onBack?: () => void;
  /** Replaces the back or close button. */
  leading?: ReactNode;
  actions?: ReactNode;
};

function ScreenHeader({
  title = "",
  subtitle,
  variant = "back",
  onBack,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  if (variant === "large") {
    return (
      <View style={styles.largeHeader}>
        <View style={styles.largeTitles}>
          {!!subtitle && (
            <UserText variant="label" color="textMuted">
              {subtitle}
            </UserText>
          )}
          <UserText
            role="heading"
            variant="display"
            allowFontScaling={!actions}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {title}
          </UserText>
        </View>
        {actions}
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading ?? <BackButton variant={variant} onPress={onBack} />}
      </View>
      <View style={styles.titles}>
        {!!title && (
          <UserText
            role="heading"
            weight="semibold"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {title}
          </UserText>
        )}
        {!!subtitle && (
          <UserText
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {subtitle}
          </UserText>
        )}
      </View>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  largeHeader: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  largeTitles: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  side: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    minWidth: sizes.touchTarget,
  },
  actions: { justifyContent: "flex-end" },
  titles: { maxWidth: "58%" },
});

export { ScreenHeader };
