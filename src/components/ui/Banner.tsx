import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import {
  maxFontScales,
  radius,
  sizes,
  spacing,
  type Tone,
  tones,
} from "@/constants/theme";
import { useAnnouncement } from "@/hooks/app/announcement";
import { useIsLargeText } from "@/hooks/layout/large-text";
import { useColors } from "@/hooks/theme/colors";
import { joinDetails } from "@/i18n/format";

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Limits the text scale, for a banner that does not scroll away. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "circle-info",
  info: "circle-info",
  accent: "triangle-exclamation",
  success: "circle-check",
  danger: "circle-exclamation",
};

function Banner({
  message,
  title,
  tone = "info",
  icon = DEFAULT_ICONS[tone],
  action,
  onDismiss,
  isCompact = false,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isActionBelow = useIsLargeText() && !!action && !isCompact;
  const { foreground, background } = tones[tone];
  const textProps = {
    variant: "label",
    color: foreground,
    maxFontSizeMultiplier: maxFontScales[isCompact ? "compact" : "default"],
  } as const;
  useAnnouncement(tone === "danger" ? joinDetails([title, message]) : null);

  return (
    <View
      style={[
        styles.banner,
        isActionBelow && styles.wrappingBanner,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View
        accessible
        role={tone === "danger" ? "alert" : "status"}
        aria-live="polite"
        style={[styles.content, isActionBelow && styles.fullWidth]}
      >
        <Icon name={icon} size={15} color={foreground} />
        <View style={styles.texts}>
          {!!title && (
            <AppText {...textProps} weight="semibold">
              {title}
            </AppText>
          )}
          <AppText {...textProps}>{message}</AppText>
        </View>
      </View>
      {action && (
        <SpringPressable
          onPress={() => action.onPress()}
          style={[styles.action, isActionBelow && styles.fullWidth]}
        >
          <AppText {...textProps} weight="semibold" align="center">
            {action.label}
          </AppText>
        </SpringPressable>
      )}
      {onDismiss && (
        <IconButton
          icon="xmark"
          color={foreground}
          label={t("common.dismiss")}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.card,
  },
  wrappingBanner: { flexWrap: "wrap" },
  fullWidth: { minWidth: "100%", maxWidth: "100%" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  action: {
    justifyContent: "center",
    maxWidth: "45%",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});

export { Banner };
